import { runSolverRequest } from '../../src/services/runSolverRequest';
import type { SolverProgress, SolverRequest, SolverRun } from '../../src/services/types';

/**
 * Runs the real solver on the test's thread, in a microtask. `stop` takes effect when it is called
 * before that microtask or from `onProgress`. Data crosses as JSON, as it does on the phone.
 */
export function startInProcessSolver(
  request: SolverRequest,
  onProgress: (progress: SolverProgress) => void,
): SolverRun {
  let isStopped = false;
  const outcome = Promise.resolve(copyAsJson(request))
    .then(requestCopy =>
      runSolverRequest(requestCopy, {
        isStopRequested: () => isStopped,
        reportProgress: progress => onProgress(copyAsJson(progress)),
      }),
    )
    .then(copyAsJson);
  return {
    outcome,
    stop() {
      isStopped = true;
    },
  };
}

function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
