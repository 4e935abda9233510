import { getDocumentAsync } from 'expo-document-picker';

import { consumeTemporaryFile } from './files';

/** Resolves to `{ name, size, loadBytes }`, or null. Any type is offered: providers mislabel CSV. */
export async function pickDocument() {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const [{ name, size, uri }] = assets;
  return { name, size, loadBytes: () => consumeTemporaryFile(uri) };
}
