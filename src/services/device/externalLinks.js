import { openURL } from 'expo-linking';

/** Opens `url` in the app that handles it. Resolves to false if the device has no such app. */
export function openExternalUrl(url) {
  return openURL(url).then(
    () => true,
    () => false,
  );
}
