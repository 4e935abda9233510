import { HttpsError } from 'firebase-functions/https';

/** Builds the error for an expected refusal. The app chooses its wording by `reason`. */
export function createRefusal(code, reason, details = {}) {
  return new HttpsError(code, reason, { reason, ...details });
}

/** Returns `input` as parsed by the zod `schema`, or refuses it with the names of the invalid fields. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = result.error.issues.map((issue) => issue.path.join('.'));
  throw createRefusal('invalid-argument', 'invalid-input', { fields });
}
