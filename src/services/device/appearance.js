import { Appearance } from 'react-native';

/** Makes the system's own controls, such as pickers, follow the app's `appearance`. */
export function applyAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
