/** Leaves time to render in a frame at 60 Hz. */
const TIME_SLICE_MS = 10;
const BATCH_SIZE = 10;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Shares the JavaScript thread between a long task and the screen. */
export class TimeSlicer {
  private sliceEndMs = Date.now() + TIME_SLICE_MS;

  /** Yields to the event loop if the time slice has ended. */
  async yieldIfDue(): Promise<void> {
    if (Date.now() >= this.sliceEndMs) await this.yieldNow();
  }

  /** Yields to the event loop, and starts a new time slice. */
  async yieldNow(): Promise<void> {
    await yieldToEventLoop();
    this.sliceEndMs = Date.now() + TIME_SLICE_MS;
  }

  /** `items.map(transform)`, spread over as many time slices as it needs. */
  async mapItems<Item, Output>(
    items: Item[],
    transform: (item: Item, index: number) => Output,
  ): Promise<Output[]> {
    const outputs: Output[] = [];
    for (let index = 0; index < items.length; index++) {
      if (index % BATCH_SIZE === 0) await this.yieldIfDue();
      outputs.push(transform(items[index], index));
    }
    return outputs;
  }
}
