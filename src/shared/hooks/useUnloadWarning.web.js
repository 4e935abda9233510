import { useEffect } from 'react';

/** While `isEnabled`, the browser asks before closing or reloading the tab. */
export function useUnloadWarning(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const handleBeforeUnload = (event) => event.preventDefault();
    window.addEventListener('beforeunload', handleBeforeUnload);
    return () => window.removeEventListener('beforeunload', handleBeforeUnload);
  }, [isEnabled]);
}
