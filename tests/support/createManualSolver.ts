import type {
  Services,
  SolverOutcome,
  SolverProgress,
  SolverRequest,
} from '../../src/services/types';
import { startInProcessSolver } from './startInProcessSolver';

export interface ManualRun {
  request: SolverRequest;
  isStopped: boolean;
  reportProgress(progress: SolverProgress): void;
  /** Resolves the run with `outcome`, or else with the real solver's. */
  finish(outcome?: SolverOutcome): void;
  fail(error: Error): void;
}

/** A solver whose runs stay pending until the test ends them. */
export function createManualSolver(): Pick<Services, 'startSolver'> & { runs: ManualRun[] } {
  const runs: ManualRun[] = [];
  return {
    runs,
    startSolver(request, onProgress) {
      const outcome = new Promise<SolverOutcome>((resolve, reject) => {
        runs.push({
          request,
          isStopped: false,
          reportProgress: onProgress,
          finish: given => resolve(given ?? startInProcessSolver(request, () => {}).outcome),
          fail: reject,
        });
      });
      const run = runs[runs.length - 1];
      return {
        outcome,
        stop() {
          run.isStopped = true;
        },
      };
    },
  };
}
