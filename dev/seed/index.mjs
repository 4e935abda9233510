import { getAdminClient } from './adminClient.mjs';
import { buildNotes } from './journal.mjs';
import { buildAppointments } from './schedule.mjs';
import { seedSampleCodes } from './payabilityCodes.mjs';
import { seedPhotos } from './photos.mjs';
import { PROCEDURES } from './procedures.mjs';
import { SURGEONS } from './surgeons.mjs';
import { addProcedureIds, writeRecords } from './writeRecords.mjs';
import { findOrCreateAccount } from '../../functions/src/auth/accounts.js';
import { checkPayability } from '../../functions/src/payability/index.js';
import { getProfileReference } from '../../functions/src/profiles.js';

export const DEMO_EMAIL = 'jordan@example.com';

async function addPayability(dependencies, procedure) {
  if (!procedure.code) return procedure;
  const result = await checkPayability(dependencies, { input: { code: procedure.code } });
  return {
    ...procedure,
    payability: result.state,
    payabilityCheckedAt: result.checkedAt,
    payabilityResult: result,
  };
}

/** Creates the demo account and its data, unless an earlier run did. */
export async function seedDemoData() {
  const dependencies = getAdminClient();
  const { firestore } = dependencies;
  await seedSampleCodes(firestore);
  const firstSurgeon = await firestore.collection('surgeons').doc(SURGEONS[0].id).get();
  if (firstSurgeon.exists) return;

  const uid = await findOrCreateAccount(dependencies, DEMO_EMAIL);
  await getProfileReference(firestore, uid).update({ displayName: 'Jordan Reyes' });
  await writeRecords(firestore, uid, {
    surgeons: addProcedureIds(SURGEONS, PROCEDURES),
    procedures: await Promise.all(
      PROCEDURES.map((procedure) => addPayability(dependencies, procedure)),
    ),
    appointments: buildAppointments(Date.now()),
    journalNotes: buildNotes(Date.now()),
  });
  await seedPhotos(dependencies, uid);
}
