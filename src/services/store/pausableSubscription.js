/** Wraps `subscribeToSource` so that listeners are not notified while paused, but once on resume. */
export function createPausableSubscription(subscribeToSource) {
  const listeners = new Set();
  let isPaused = false;

  return {
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = subscribeToSource(() => !isPaused && listener());
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },

    setPaused(shouldPause) {
      const isResuming = isPaused && !shouldPause;
      isPaused = shouldPause;
      if (isResuming) listeners.forEach((listener) => listener());
    },
  };
}
