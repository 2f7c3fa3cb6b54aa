import { runSolverRequest } from '../../src/services/runSolverRequest';
import type { WorkerReply, WorkerTask } from './solver';

self.onmessage = ({ data: { request, stopFlag, replyPort } }: MessageEvent<WorkerTask>) => {
  function sendReply(reply: WorkerReply): void {
    replyPort.postMessage(reply);
  }

  try {
    const outcome = runSolverRequest(request, {
      isStopRequested: () => Atomics.load(stopFlag, 0) === 1,
      reportProgress: progress => sendReply({ type: 'progress', progress }),
    });
    sendReply({ type: 'outcome', outcome });
  } catch (error) {
    sendReply({ type: 'error', error });
  }
};
