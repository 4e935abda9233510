/** Returns the tab to the start page, so that the next sign-in does not reopen the last screen. */
export function resetPageLocation() {
  window.history.replaceState(null, '', '/');
  document.title = 'Scrubfolio';
}
