import { ExportCancelledError, ExportTask } from './exportTask';

describe('ExportTask', () => {
  let clockMs = 0;

  beforeEach(() => {
    jest.spyOn(Date, 'now').mockImplementation(() => clockMs);
  });
  afterEach(() => jest.restoreAllMocks());

  it('reports progress every 200 ms, not in every time slice', async () => {
    const reportProgress = jest.fn();
    const task = new ExportTask({ reportProgress, isStopRequested: () => false });
    for (const fraction of [0.25, 0.5, 0.75, 1]) {
      clockMs += 100;
      await task.yieldIfDue(fraction);
    }
    expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('rejects at the end of a time slice once a stop is requested', async () => {
    const task = new ExportTask({ reportProgress() {}, isStopRequested: () => true });
    clockMs += 100;
    await expect(task.yieldIfDue()).rejects.toBeInstanceOf(ExportCancelledError);
  });
});
