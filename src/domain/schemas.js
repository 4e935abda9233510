import * as z from 'zod/mini';

import { COLLECTIONS } from './collections.js';
import { MAX_EMAIL_LENGTH } from './limits.js';
import { parsePhone } from './phone.js';
import { getLengthError } from './text.js';

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
const CODE_PATTERN = /^[A-Z0-9]{5}$/;
const CODE_WITH_MODIFIER_PATTERN = /^[A-Z0-9]{5}(?:(?:[\s,.\-–]+[A-Z0-9]{2})+|[A-Z]{2})$/;

function isEmailAddress(text) {
  return text.length <= MAX_EMAIL_LENGTH && z.email().safeParse(text).success;
}

/** Returns a schema that trims a string and limits it to `maxLength`. */
export function createTextSchema(maxLength) {
  const formatError = (issue) => getLengthError(issue.input, maxLength);
  return z.string().check(z.trim(), z.maxLength(maxLength, { error: formatError, abort: true }));
}

/** Returns the schema of one of the `textFields` of `collection`. */
export function createFieldSchema(collection, field) {
  return createTextSchema(COLLECTIONS[collection].textFields[field].maxLength);
}

export const emailSchema = z
  .string()
  .check(z.trim(), z.toLowerCase(), z.refine(isEmailAddress, EMAIL_MESSAGE));

export const surgeonSchema = z.object({
  firstName: createFieldSchema('surgeons', 'firstName'),
  lastName: createFieldSchema('surgeons', 'lastName').check(z.minLength(1, 'Enter a last name.')),
  specialty: createFieldSchema('surgeons', 'specialty'),
  hospital: createFieldSchema('surgeons', 'hospital'),
  phone: createFieldSchema('surgeons', 'phone').check(
    z.refine(
      (phone) => phone === '' || parsePhone(phone) !== null,
      'Enter a phone number with 7 to 15 digits.',
    ),
  ),
  email: createFieldSchema('surgeons', 'email').check(
    z.refine((email) => email === '' || isEmailAddress(email), EMAIL_MESSAGE),
  ),
  gloveSize: createFieldSchema('surgeons', 'gloveSize'),
  generalPreferences: createFieldSchema('surgeons', 'generalPreferences'),
});

function formatCodeError({ input }) {
  return CODE_WITH_MODIFIER_PATTERN.test(input)
    ? `Leave out the modifier and enter just ${input.slice(0, 5)}.`
    : 'Enter a code of 5 letters or digits, like 27447.';
}

/** Parses a typed procedure code to its upper-case form, or to null when it is blank. */
export const procedureCodeSchema = z.pipe(
  z.string().check(
    z.trim(),
    z.toUpperCase(),
    z.refine((code) => code === '' || CODE_PATTERN.test(code), { error: formatCodeError }),
  ),
  z.transform((code) => code || null),
);

export const procedureSchema = z.object({
  title: createFieldSchema('procedures', 'title').check(z.minLength(1, 'Enter a title.')),
  code: procedureCodeSchema,
  surgeonIds: z.array(z.string()),
});
