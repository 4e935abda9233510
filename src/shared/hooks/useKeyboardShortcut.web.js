import { useEffect, useEffectEvent } from 'react';

/** Calls `onPress` when `key` is pressed without a modifier and outside any input. */
export function useKeyboardShortcut(key, onPress) {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    function handleKeyDown(event) {
      const isTyping = event.target.matches('input, textarea, select');
      if (event.key !== key || event.ctrlKey || event.metaKey || event.altKey || isTyping) return;
      event.preventDefault();
      handlePress();
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [key]);
}
