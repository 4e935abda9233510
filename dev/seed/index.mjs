import { getAdminClient } from './adminClient.mjs';
import { buildNotes } from './journal.mjs';
import { buildAppointments } from './schedule.mjs';
import { PROCEDURES } from './procedures.mjs';
import { SURGEONS } from './surgeons.mjs';
import { addProcedureIds, writeRecords } from './writeRecords.mjs';
import { findOrCreateAccount } from '../../functions/src/auth/accounts.js';
import { getProfileReference } from '../../functions/src/profiles.js';

export const DEMO_EMAIL = 'jordan@example.com';

/** Creates the demo account and its data, unless an earlier run did. */
export async function seedDemoData() {
  const dependencies = getAdminClient();
  const { firestore } = dependencies;
  const firstSurgeon = await firestore.collection('surgeons').doc(SURGEONS[0].id).get();
  if (firstSurgeon.exists) return;

  const uid = await findOrCreateAccount(dependencies, DEMO_EMAIL);
  await getProfileReference(firestore, uid).update({ displayName: 'Jordan Reyes' });
  await writeRecords(firestore, uid, {
    surgeons: addProcedureIds(SURGEONS, PROCEDURES),
    procedures: PROCEDURES,
    appointments: buildAppointments(Date.now()),
    journalNotes: buildNotes(Date.now()),
  });
}
