import { getAdminClient } from './adminClient.mjs';
import { buildNotes } from './journal.mjs';
import { createNamedAccount, seedOrganization } from './organization.mjs';
import { seedSampleCodes } from './payabilityCodes.mjs';
import { seedPhotos } from './photos.mjs';
import { PROCEDURES } from './procedures.mjs';
import { buildAppointments } from './schedule.mjs';
import { SURGEONS } from './surgeons.mjs';
import { addProcedureIds, writeRecords } from './writeRecords.mjs';
import { checkPayability } from '../../functions/src/payability/index.js';

export const DEMO_EMAIL = 'jordan@example.com';

export async function addPayability(dependencies, procedure) {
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

  const profile = await createNamedAccount(dependencies, DEMO_EMAIL, 'Jordan Reyes');
  await seedOrganization(dependencies, profile);
  await writeRecords(firestore, profile.id, {
    surgeons: addProcedureIds(SURGEONS, PROCEDURES),
    procedures: await Promise.all(
      PROCEDURES.map((procedure) => addPayability(dependencies, procedure)),
    ),
    appointments: buildAppointments(Date.now()),
    journalNotes: buildNotes(Date.now()),
  });
  await seedPhotos(dependencies, profile.id);
}
