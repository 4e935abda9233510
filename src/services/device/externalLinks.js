import { openSettings, openURL } from 'expo-linking';

/** Opens this app's page in a phone's settings. */
export function openSystemSettings() {
  return openSettings();
}

/** Opens `url` in the app that handles it. Resolves to false if the device has no such app. */
export function openExternalUrl(url) {
  return openURL(url).then(
    () => true,
    () => false,
  );
}
