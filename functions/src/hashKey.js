import { createHash } from 'node:crypto';

/** Turns an address or a token into a document id that does not contain it. */
export function hashKey(key) {
  return createHash('sha256').update(key).digest('hex');
}
