import { ExportCancelledError, ExportTask } from './exportTask';

describe('ExportTask', () => {
  afterEach(() => jest.restoreAllMocks());

  it('lets timers run while it maps items that outlast a time slice', async () => {
    let clockMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => clockMs);
    const task = new ExportTask({ reportProgress() {}, isStopRequested: () => false });
    await task.yieldIfDue();
    let hasTimerRun = false;
    setTimeout(() => (hasTimerRun = true), 0);
    const observations = await task.mapItems(Array(200).fill(null), () => {
      clockMs += 1;
      return hasTimerRun;
    });
    expect([observations[0], observations.at(-1)]).toEqual([false, true]);
  });

  it('rejects once a stop is requested', async () => {
    const task = new ExportTask({ reportProgress() {}, isStopRequested: () => true });
    await expect(task.yieldIfDue()).rejects.toBeInstanceOf(ExportCancelledError);
  });
});
