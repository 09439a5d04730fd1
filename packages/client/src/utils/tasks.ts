/** A rejection handler for a failure that needs no reaction at the call site. */
export function ignoreError(): void {}

/** Returns a function that runs tasks one at a time, in call order. A failed task blocks no other. */
export function createTaskQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = tail.then(task);
    tail = result.catch(ignoreError);
    return result;
  };
}

/**
 * Returns a function that runs `task` one call at a time. All calls made during a run share one
 * further run, so each caller gets the result of a run that started after its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const enqueueTask = createTaskQueue();
  let nextRun: Promise<Result> | null = null;
  return () => {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
