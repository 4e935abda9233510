import { createContext, useContext, useEffect, useState } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

export const CurrentToastContext = createContext(null);
const ShowToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Returns `showToast({ message, action })`, where the optional `action` is `{ label, onPress }`. */
export function useToast() {
  return useContext(ShowToastContext);
}
