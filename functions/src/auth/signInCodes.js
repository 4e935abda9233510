import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { hashKey } from '../hashKey.js';

const CODE_LENGTH = 6;
const HASH_BYTE_COUNT = 32;

export function getSignInCodeReference(firestore, email) {
  return firestore.collection('signInCodes').doc(hashKey(email));
}

export function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Uses a slow hash, because a fast one over a million possible codes is reversed in a second. */
export function hashCode(code, salt) {
  return promisify(scrypt)(code, salt, HASH_BYTE_COUNT);
}
