import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { z } from 'zod/v3';

import { COLLECTIONS } from '../../../domain/collections';
import {
  MAX_DURATION_MINUTES,
  MAX_NOTE_BODY_LENGTH,
  MAX_SECTION_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../domain/limits';
import { MAX_PHOTO_EDGE_PIXELS, PHOTO_LABELS } from '../../../domain/photos';
import { CODE_PATTERN } from '../../../domain/schemas';

const MAX_REMINDER_MINUTES = 7 * 24 * 60;

const createText = (maxLength) => z.string().max(maxLength);
const createInteger = (minimum, maximum) => z.number().int().min(minimum).max(maximum);

const id = z.string().regex(/^[\w-]{1,200}$/);
const optionalId = z.nullable(id);
const time = z.string().datetime({ offset: true }).transform(Date.parse);
const fieldTimestamp = z.string().regex(/^00\d{13}-\w{1,32}$/);
const requiredName = createText(MAX_TITLE_LENGTH).min(1);
const shortText = createText(MAX_SHORT_TEXT_LENGTH);
const code = z.string().regex(CODE_PATTERN);

function createRecordSchema(collection, shape) {
  const topLevelTextFields = pickBy(
    COLLECTIONS[collection].textFields,
    (_definition, field) => !field.includes('.'),
  );
  return z.object({
    id,
    createdAt: time,
    deleted: z.boolean(),
    purgedAt: z.nullable(time),
    fieldUpdatedAt: z.record(z.string(), fieldTimestamp),
    ...mapValues(topLevelTextFields, ({ maxLength }) => createText(maxLength)),
    ...shape,
  });
}

const RECORD_SCHEMAS = {
  surgeons: createRecordSchema('surgeons', { lastName: requiredName, unlinkedIds: z.array(id) }),
  procedures: createRecordSchema('procedures', {
    title: requiredName,
    code: z.nullable(code),
    sections: z.object(
      mapValues(COLLECTIONS.procedures.defaults.sections, () => createText(MAX_SECTION_LENGTH)),
    ),
    surgeonIds: z.array(id),
    unlinkedIds: z.array(id),
    clonedFromId: optionalId,
    confirmedAt: z.nullable(time),
    payability: z.enum(['unknown', 'payable', 'notPayable', 'notFound', 'error']),
    payabilityCheckedAt: z.nullable(time),
    payabilityResult: z.nullable(
      z.object({
        code,
        state: z.enum(['payable', 'notPayable', 'notFound']),
        checkedAt: createInteger(0, 1e13),
        description: z.nullable(shortText),
        status: z.nullable(createText(1)),
        assistantPolicy: z.nullable(
          z.enum(['payable', 'needsDocumentation', 'notPayable', 'notApplicable']),
        ),
        source: shortText,
        release: shortText,
      }),
    ),
  }),
  appointments: createRecordSchema('appointments', {
    startAt: time,
    durationMin: createInteger(1, MAX_DURATION_MINUTES),
    reminderMin: z.nullable(createInteger(0, MAX_REMINDER_MINUTES)),
    surgeonId: optionalId,
    procedureId: optionalId,
  }),
  photos: createRecordSchema('photos', {
    procedureId: id,
    label: z.enum(Object.keys(PHOTO_LABELS)),
    width: createInteger(1, MAX_PHOTO_EDGE_PIXELS),
    height: createInteger(1, MAX_PHOTO_EDGE_PIXELS),
  }),
  journalNotes: createRecordSchema('journalNotes', {
    surgeonId: optionalId,
    procedureId: optionalId,
    appointmentId: optionalId,
  }),
  revisions: createRecordSchema('revisions', {
    recordCollection: z.enum(Object.keys(COLLECTIONS)),
    recordId: id,
    field: z.string(),
    text: createText(MAX_NOTE_BODY_LENGTH),
    reason: z.enum(['edit', 'conflict']),
    reviewedAt: z.nullable(time),
    expiresAt: time,
  }).refine(({ recordCollection, field }) =>
    Object.keys(COLLECTIONS[recordCollection].textFields).includes(field),
  ),
};

/** Text over its field's limit. Any other draft, such as a form's, parses to null. */
const fieldDraftSchema = z
  .object({
    text: z.string(),
    savedText: z.string(),
    baseUpdatedAt: z.nullable(fieldTimestamp),
    needsRevision: z.boolean(),
  })
  .nullable()
  .catch(null);

/** Accepts only what the Firestore rules accept, and drops every field that is not imported. */
export const exportSchema = z.object({
  account: z.object({ id }),
  records: z.object(mapValues(RECORD_SCHEMAS, (schema) => z.array(schema))),
  drafts: z.record(z.string(), fieldDraftSchema).default({}),
});
