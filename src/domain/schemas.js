import { z } from 'zod/v3';

import { COLLECTIONS } from './collections.js';
import { MAX_EMAIL_LENGTH } from './limits.js';
import { parsePhone } from './phone.js';
import { getLengthError } from './text.js';

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
export const CODE_PATTERN = /^[A-Z0-9]{5}$/;
const CODE_WITH_MODIFIER_PATTERN = /^[A-Z0-9]{5}(?:(?:[\s,.\-–]+[A-Z0-9]{2})+|[A-Z]{2})$/;

/** Returns a schema that trims a string and limits it to `maxLength`. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength,
      (text) => ({ message: getLengthError(text, maxLength) }),
    );
}

/** Returns the schema of one of the `textFields` of `collection`. */
export function createFieldSchema(collection, field) {
  return createTextSchema(COLLECTIONS[collection].textFields[field].maxLength);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE);

export const surgeonSchema = z.object({
  firstName: createFieldSchema('surgeons', 'firstName'),
  lastName: createFieldSchema('surgeons', 'lastName').refine(Boolean, 'Enter a last name.'),
  specialty: createFieldSchema('surgeons', 'specialty'),
  hospital: createFieldSchema('surgeons', 'hospital'),
  phone: createFieldSchema('surgeons', 'phone').refine(
    (phone) => phone === '' || parsePhone(phone) !== null,
    'Enter a phone number with 7 to 15 digits.',
  ),
  email: createFieldSchema('surgeons', 'email').refine(
    (email) => email === '' || emailSchema.safeParse(email).success,
    EMAIL_MESSAGE,
  ),
  gloveSize: createFieldSchema('surgeons', 'gloveSize'),
  generalPreferences: createFieldSchema('surgeons', 'generalPreferences'),
});

function formatCodeError(code) {
  return CODE_WITH_MODIFIER_PATTERN.test(code)
    ? `Leave out the modifier and enter just ${code.slice(0, 5)}.`
    : 'Enter a code of 5 letters or digits, like 27447.';
}

/** Parses a typed procedure code to its upper-case form, or to null when it is blank. */
export const procedureCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => code === '' || CODE_PATTERN.test(code),
    (code) => ({ message: formatCodeError(code) }),
  )
  .transform((code) => code || null);

export const procedureSchema = z.object({
  title: createFieldSchema('procedures', 'title').refine(Boolean, 'Enter a title.'),
  code: procedureCodeSchema,
  surgeonIds: z.array(z.string()),
});
