const INITIAL_DELAY_MS = 3_000;
const MAX_DELAY_MS = 120_000;

/** Returns the exponential delay that follows failed attempt number `attemptCount`. */
function getBackoffDelayMs(attemptCount) {
  return Math.min(INITIAL_DELAY_MS * 2 ** (attemptCount - 1), MAX_DELAY_MS);
}

/** A group of timers that can be cancelled together. After `stop`, it schedules nothing. */
export function createTimerGroup() {
  const timers = new Set();
  let isStopped = false;

  function cancelTimers() {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
  }

  return {
    cancelTimers,

    scheduleRetry(attemptCount, callback) {
      if (isStopped) return;
      const timer = setTimeout(() => {
        timers.delete(timer);
        callback();
      }, getBackoffDelayMs(attemptCount));
      timers.add(timer);
    },

    stop() {
      isStopped = true;
      cancelTimers();
    },
  };
}
