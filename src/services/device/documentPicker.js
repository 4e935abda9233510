import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { copyToCache, readFileBytes, removeTemporaryFile } from './files';

// On Android, Expo Go cannot read the picker's own copy, and a handle on the original content URI
// can be closed by garbage collection. The app therefore makes the copy itself.
const IS_COPIED_BY_PICKER = Platform.OS !== 'android';

async function readPickedFile(uri) {
  const copyUri = IS_COPIED_BY_PICKER ? uri : await copyToCache(uri);
  return readFileBytes(copyUri).finally(() => removeTemporaryFile(copyUri));
}

/** Resolves to `{ name, size, loadBytes }`, or null. Any type is offered: providers mislabel CSV. */
export async function pickDocument() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: IS_COPIED_BY_PICKER });
  if (!assets) return null;
  const [{ name, size, uri }] = assets;
  return { name, size, loadBytes: () => readPickedFile(uri) };
}
