type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Tasks run one at a time, in call order. A task that rejects does not stop those after it. */
export function createTaskQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();

  return function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
