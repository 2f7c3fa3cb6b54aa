import type {
  SolverOutcome,
  SolverProgress,
  SolverRequest,
  SolverRun,
} from '../../src/services/types';

export interface WorkerTask {
  request: SolverRequest;
  /** One shared element, which becomes 1 when the search should stop. */
  stopFlag: Int32Array;
  replyPort: MessagePort;
}

export type WorkerReply =
  | { type: 'progress'; progress: SolverProgress }
  | { type: 'outcome'; outcome: SolverOutcome }
  | { type: 'error'; error: unknown };

let worker: Worker | undefined;

export function startSolver(
  request: SolverRequest,
  onProgress: (progress: SolverProgress) => void,
): SolverRun {
  const stopFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const outcome = new Promise<SolverOutcome>((resolve, reject) => {
    const { port1: receivingPort, port2: replyPort } = new MessageChannel();
    receivingPort.onmessage = ({ data: reply }: MessageEvent<WorkerReply>) => {
      switch (reply.type) {
        case 'progress':
          return onProgress(reply.progress);
        case 'outcome':
          return resolve(reply.outcome);
        case 'error':
          return reject(reply.error);
      }
    };
    worker ??= new Worker(new URL('./solverWorker.ts', import.meta.url), { type: 'module' });
    worker.onerror = () => {
      worker = undefined;
      reject(new Error('solverWorker.ts failed to load'));
    };
    worker.postMessage({ request, stopFlag, replyPort } satisfies WorkerTask, [replyPort]);
  });
  return { outcome, stop: () => Atomics.store(stopFlag, 0, 1) };
}
