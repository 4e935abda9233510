import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { readFileBytes, removeTemporaryFile } from './files';

/** Resolves to `{ name, size, loadBytes }`, or null. Any type is offered: providers mislabel CSV. */
export async function pickDocument() {
  // Android reads the original in place. Expo Go could not read a copy in the shared cache.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'android' });
  if (!assets) return null;
  const [{ name, size, uri }] = assets;
  return {
    name,
    size,
    loadBytes: () => readFileBytes(uri).finally(() => removeTemporaryFile(uri)),
  };
}
