// A MediaStore keeps files by key:
//   put(key, bytes, contentType)   stores or replaces a file
//   get(key)                       resolves to { bytes, contentType }, or null if there is none
//   delete(key)                    removes a file; a missing file is not an error
//   signedUrl(key, ttlSeconds)     resolves to a URL that serves the file without sign-in

export const MAX_TTL_SECONDS = 604_800;

export function assertValidTtl(ttlSeconds) {
  if (!Number.isInteger(ttlSeconds) || ttlSeconds < 1 || ttlSeconds > MAX_TTL_SECONDS) {
    throw new RangeError(`ttlSeconds must be from 1 to ${MAX_TTL_SECONDS}, received ${ttlSeconds}`);
  }
}
