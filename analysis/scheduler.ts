const TIME_SLICE_MS = 20;

/** Splits long work into time slices, so that rendering and touch handling run between them. */
export class Scheduler {
  private sliceStartMs = Date.now();

  /** Yields to the event loop when the current time slice is used up. */
  async yieldIfDue(): Promise<void> {
    // The absolute value keeps the slices short if the system clock is set back.
    if (Math.abs(Date.now() - this.sliceStartMs) < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.sliceStartMs = Date.now();
  }

  /** Calls `processChunk` on consecutive ranges that cover 0..`count`, yielding between them. */
  async runInChunks(
    count: number,
    chunkSize: number,
    processChunk: (start: number, end: number) => void,
  ): Promise<void> {
    for (let start = 0; start < count; start += chunkSize) {
      processChunk(start, Math.min(count, start + chunkSize));
      await this.yieldIfDue();
    }
  }

  async map<Item, Result>(
    items: Item[],
    transform: (item: Item, index: number) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (let index = 0; index < items.length; index++) {
      results.push(transform(items[index], index));
      await this.yieldIfDue();
    }
    return results;
  }
}
