import { z } from 'zod/v3';

import { combineDateAndTime, formatInputValue } from './dateTimeValues';
import { MAX_DURATION_MINUTES } from '../../domain/limits';
import { createFieldSchema } from '../../domain/schemas';

function isValidDuration(text) {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_DURATION_MINUTES;
}

function isExistingLocalTime(values) {
  const startAt = combineDateAndTime(values);
  return Number.isNaN(startAt) || formatInputValue('time', startAt) === values.time;
}

export const appointmentFormSchema = z
  .object({
    date: z.string().regex(/^2\d{3}-\d\d-\d\d$/, 'Choose a date.'),
    time: z.string().regex(/^\d\d:\d\d$/, 'Choose a time.'),
    durationMin: z.string().trim().refine(isValidDuration, 'Enter the minutes, from 1 to 1,440.'),
    surgeonId: z.nullable(z.string()),
    procedureId: z.nullable(z.string()),
    location: createFieldSchema('appointments', 'location'),
    reminderMin: z.nullable(z.number()),
    notes: createFieldSchema('appointments', 'notes'),
  })
  .refine(isExistingLocalTime, {
    path: ['time'],
    message: 'The clocks skip this time on that day.',
  });

export function convertToFormValues({
  startAt,
  durationMin,
  surgeonId,
  procedureId,
  location,
  reminderMin,
  notes,
}) {
  return {
    date: formatInputValue('date', startAt),
    time: formatInputValue('time', startAt),
    durationMin: String(durationMin),
    surgeonId,
    procedureId,
    location,
    reminderMin,
    notes,
  };
}

/**
 * Returns the record fields for `changedValues`, a subset of the form's `values`. An untouched start
 * is not recomputed, because a local time is ambiguous in the hour that clocks repeat.
 */
export function convertToRecordValues(values, changedValues = values) {
  const { date, time, durationMin, ...otherValues } = changedValues;
  return {
    ...otherValues,
    ...(durationMin && { durationMin: Number(durationMin) }),
    ...((date || time) && { startAt: combineDateAndTime(values) }),
  };
}
