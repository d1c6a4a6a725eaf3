/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The caller handles the rejection. The queue only needs to continue.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
