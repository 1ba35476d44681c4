export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Marks a rejection as handled where a store already reports it or a later run repeats the work. */
export function ignoreError(): void {}

/** Returns a function that runs each task after the tasks passed before it have settled. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/**
 * Returns a function that resolves after a run of `task` that started after the call. Runs never
 * overlap, and all calls made during one run share the next.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createSerialQueue();
  let waitingRun: Promise<void> | null = null;

  return () => {
    waitingRun ??= enqueueTask(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
