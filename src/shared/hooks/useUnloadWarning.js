/** Phones have no tab to close; see useUnloadWarning.web.js. */
export function useUnloadWarning() {}
