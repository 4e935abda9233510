/** Shortcuts exist only on the portal; see useKeyboardShortcut.web.js. */
export function useKeyboardShortcut() {}
