import { TimeSlicer } from '../TimeSlicer';

/** Each report renders the progress bar, and an export shorter than this makes none. */
const PROGRESS_INTERVAL_MS = 200;

export interface ExportControl {
  /** `fraction` is from 0 to 1, and never decreases. */
  reportProgress(fraction: number): void;
  isStopRequested(): boolean;
}

export class ExportCancelledError extends Error {}

/** At the start of a time slice, rejects if a stop is requested, and reports progress. */
export class ExportTask extends TimeSlicer {
  private fraction = 0;
  private nextReportMs = Date.now() + PROGRESS_INTERVAL_MS;

  constructor(private readonly control: ExportControl) {
    super();
  }

  yieldIfDue(fraction = this.fraction): Promise<void> {
    this.fraction = fraction;
    return super.yieldIfDue();
  }

  async yieldNow(): Promise<void> {
    await super.yieldNow();
    if (this.control.isStopRequested()) throw new ExportCancelledError();
    if (Date.now() >= this.nextReportMs) {
      this.nextReportMs = Date.now() + PROGRESS_INTERVAL_MS;
      this.control.reportProgress(this.fraction);
    }
  }
}
