import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const CHUNK_BYTE_COUNT = 4 * 1024 * 1024;

function getOutgoingDirectory() {
  return new Directory(Paths.cache, 'outgoing');
}

/** Reads in chunks, because Android's `bytes()` holds two copies on its small Java heap. */
export async function readFileBytes(uri) {
  const file = new File(uri);
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      bytes.set(handle.readBytes(Math.min(CHUNK_BYTE_COUNT, bytes.length - offset)), offset);
    }
  } finally {
    handle.close();
  }
  return bytes;
}

/** Resolves to the URI of a copy of the file at `uri`, in the cache. */
export async function copyToCache(uri) {
  const copy = new File(Paths.cache, randomUUID());
  await new File(uri).copy(copy);
  return copy.uri;
}

/** Deletes the copy that a picker or converter wrote to the cache. Any other file is left alone. */
export function removeTemporaryFile(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Creates a file to hand to another app. `share` opens the share sheet; the portal downloads. */
export function createOutgoingFile(name, mimeType) {
  const directory = new Directory(getOutgoingDirectory(), randomUUID());
  directory.create({ intermediates: true });
  const file = new File(directory, name);
  file.create();

  return {
    uri: file.uri,
    appendBytes: (bytes) => file.write(bytes, { append: true }),
    writeBase64: (base64) => file.write(base64, { encoding: 'base64' }),
    share: () => shareAsync(file.uri, { mimeType }),
  };
}

export function removeOutgoingFiles() {
  const directory = getOutgoingDirectory();
  if (directory.exists) directory.delete();
}
