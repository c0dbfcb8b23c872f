/** Returns `enqueueTask(task)`, which starts each async task after the previous one has settled. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    // The caller handles a rejection through `result`; it must not block later tasks.
    tail = result.catch(() => {});
    return result;
  };
}
