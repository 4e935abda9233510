/**
 * Returns a function that requests a run of the async `task`. Runs never overlap, and requests made
 * during a run lead to one more. It resolves once a run that began after the request has ended.
 */
export function createSerialRunner(task, onError) {
  let lastRun = Promise.resolve();
  let isRunPending = false;

  function startRun() {
    isRunPending = false;
    return task();
  }

  return function requestRun() {
    if (!isRunPending) {
      isRunPending = true;
      lastRun = lastRun.then(startRun).catch(onError);
    }
    return lastRun;
  };
}
