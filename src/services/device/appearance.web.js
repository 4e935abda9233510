/** Makes the browser's own controls, such as scroll bars, follow the app's `appearance`. */
export function applyAppearance(appearance) {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}
