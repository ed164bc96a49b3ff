/** Returns a function that runs the tasks of each key one after another. */
export function createKeyedQueue() {
  const lastTasks = new Map<string, Promise<unknown>>();

  return async <Result>(key: string, runTask: () => Promise<Result>) => {
    const task = Promise.resolve(lastTasks.get(key)).then(runTask, runTask);
    lastTasks.set(key, task);
    try {
      return await task;
    } finally {
      if (lastTasks.get(key) === task) {
        lastTasks.delete(key);
      }
    }
  };
}
