/** Leaves time to render in a frame at 60 Hz. */
const TIME_SLICE_MS = 10;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Shares the JavaScript thread between a long task and the screen. */
export class TimeSlicer {
  private sliceEndMs = Date.now() + TIME_SLICE_MS;
  private canYield = true;
  private resumeTask = () => {};

  /** Yields to the event loop if the time slice has ended. */
  async yieldIfDue(): Promise<void> {
    if (this.hasSliceEnded()) await this.yieldNow();
  }

  /** Yields to the event loop, and starts a new time slice. */
  async yieldNow(): Promise<void> {
    if (!this.canYield) return;
    await new Promise<void>(resolve => {
      this.resumeTask = resolve;
      setTimeout(resolve, 0);
    });
    this.sliceEndMs = Date.now() + TIME_SLICE_MS;
  }

  /** Lets the task run to its end without a timer, even if it is waiting for one now. */
  stopYielding(): void {
    this.canYield = false;
    this.resumeTask();
  }

  /** `items.map(transform)`, spread over as many time slices as it needs. */
  async mapItems<Item, Output>(
    items: Item[],
    transform: (item: Item, index: number) => Output,
  ): Promise<Output[]> {
    const outputs: Output[] = [];
    for (let index = 0; index < items.length; index++) {
      if (this.hasSliceEnded()) await this.yieldNow();
      outputs.push(transform(items[index], index));
    }
    return outputs;
  }

  private hasSliceEnded(): boolean {
    return Date.now() >= this.sliceEndMs;
  }
}

/** For a caller that must not yield, or gains nothing by it. */
export function createBlockingSlicer(): TimeSlicer {
  const slicer = new TimeSlicer();
  slicer.stopYielding();
  return slicer;
}
