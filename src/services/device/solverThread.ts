import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  scheduleOnRN,
  type Synchronizable,
  type WorkletRuntime,
} from 'react-native-worklets';
import { runSolverRequest } from '../runSolverRequest';
import type { SolverProgress, SolverRequest, SolverRun } from '../types';

/**
 * Runs on the solver thread. It may refer to its parameters and to named imports only, and
 * babel.config.js lists this file so that those imports are forwarded. Data crosses as JSON,
 * because a development build freezes any object that is passed to a worklet.
 */
function runSolverWorklet(
  requestJson: string,
  stopFlag: Synchronizable<boolean>,
  onProgressJson: (progressJson: string) => void,
): string {
  'worklet';
  const outcome = runSolverRequest(JSON.parse(requestJson), {
    isStopRequested: () => stopFlag.getBlocking(),
    reportProgress: progress => scheduleOnRN(onProgressJson, JSON.stringify(progress)),
  });
  return JSON.stringify(outcome);
}

let runtime: WorkletRuntime | undefined;

export function startSolver(
  request: SolverRequest,
  onProgress: (progress: SolverProgress) => void,
): SolverRun {
  runtime ??= createWorkletRuntime({ name: 'solver', enableNetworking: false });
  const stopFlag = createSynchronizable(false);
  const outcomeJson = runOnRuntimeAsync(
    runtime,
    runSolverWorklet,
    JSON.stringify(request),
    stopFlag,
    (progressJson: string) => onProgress(JSON.parse(progressJson)),
  );
  return {
    outcome: outcomeJson.then(json => JSON.parse(json)),
    stop: () => stopFlag.setBlocking(true),
  };
}
