import { unzipSync } from 'fflate';

import { ImportError } from './importError';

export const MEGABYTE = 1024 * 1024;

/** Lists a ZIP's paths without unpacking it. Refuses one that would unpack to over `maxMegabytes`. */
export function listZipPaths(bytes, maxMegabytes) {
  const paths = [];
  let unpackedByteCount = 0;
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      paths.push(name);
      unpackedByteCount += Math.max(size, originalSize);
      return false;
    },
  });
  if (unpackedByteCount > maxMegabytes * MEGABYTE) {
    throw new ImportError(
      `This file unpacks to more than ${maxMegabytes} MB, which is too large to import.`,
    );
  }
  return paths;
}

export function readZipEntry(bytes, path) {
  return unzipSync(bytes, { filter: ({ name }) => name === path })[path];
}
