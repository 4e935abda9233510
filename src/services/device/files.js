import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getOutgoingDirectory() {
  return new Directory(Paths.cache, 'outgoing');
}

/** Reads a temporary file that a picker or converter wrote, and deletes it. */
export async function consumeTemporaryFile(uri) {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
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
    share: () => shareAsync(file.uri, { mimeType }),
  };
}

export function removeOutgoingFiles() {
  const directory = getOutgoingDirectory();
  if (directory.exists) directory.delete();
}
