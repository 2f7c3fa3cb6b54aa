/** The longest time for which an export keeps the JavaScript thread. */
const TIME_SLICE_MS = 30;
const BATCH_SIZE = 50;

export interface ExportControl {
  /** `fraction` is from 0 to 1, and never decreases. */
  reportProgress(fraction: number): void;
  isStopRequested(): boolean;
}

export class ExportCancelledError extends Error {}

/** Shares the JavaScript thread between a long export and the screen. */
export class ExportTask {
  private sliceEndMs = 0;
  private fraction = 0;

  constructor(private readonly control: ExportControl) {}

  /** Yields to the event loop if the time slice has ended. Rejects once a stop is requested. */
  async yieldIfDue(fraction = this.fraction): Promise<void> {
    this.fraction = fraction;
    if (Date.now() < this.sliceEndMs) return;
    this.control.reportProgress(fraction);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    if (this.control.isStopRequested()) throw new ExportCancelledError();
    this.sliceEndMs = Date.now() + TIME_SLICE_MS;
  }

  /** `items.map(transform)`, spread over as many time slices as it needs. */
  async mapItems<Item, Output>(
    items: Item[],
    transform: (item: Item) => Output,
  ): Promise<Output[]> {
    const outputs: Output[] = [];
    for (const item of items) {
      if (outputs.length % BATCH_SIZE === 0) await this.yieldIfDue();
      outputs.push(transform(item));
    }
    return outputs;
  }
}
