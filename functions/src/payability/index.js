import { z } from 'zod';

import { createRefusal } from '../refusal.js';
import { CODE_PATTERN } from '../schemas.js';

export const TABLE_INFO_PATH = 'payabilityTables/current';

const inputSchema = z.object({ code: z.string().trim().toUpperCase().regex(CODE_PATTERN) });

export async function checkPayability({ firestore }, { input: { code } }) {
  const snapshots = await firestore.getAll(
    firestore.doc(TABLE_INFO_PATH),
    firestore.doc(`payabilityCodes/${code}`),
  );
  const [table, entry] = snapshots.map((snapshot) => snapshot.data());
  // Without a table, "not found" would be a false answer.
  if (!table) throw createRefusal('failed-precondition', 'no-code-table');

  const foundState = entry?.payable ? 'payable' : 'notPayable';
  return {
    code,
    state: entry ? foundState : 'notFound',
    checkedAt: Date.now(),
    description: entry?.description ?? null,
    status: entry?.status ?? null,
    assistantPolicy: entry?.assistantPolicy ?? null,
    source: table.source,
    release: table.release,
  };
}

export function createPayabilityFunctions({ defineCallable }) {
  return { checkPayability: defineCallable(inputSchema, checkPayability) };
}
