import { HttpsError } from 'firebase-functions/https';

/** Builds the error for an expected refusal. The app chooses its wording by `reason`. */
export function createRefusal(code, reason, details = {}) {
  return new HttpsError(code, reason, { reason, ...details });
}
