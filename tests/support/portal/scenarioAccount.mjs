import { getAdminClient } from '../../../dev/seed/adminClient.mjs';
import { addPayability } from '../../../dev/seed/index.mjs';
import { buildNotes } from '../../../dev/seed/journal.mjs';
import { PROCEDURES } from '../../../dev/seed/procedures.mjs';
import { buildAppointments } from '../../../dev/seed/schedule.mjs';
import { SURGEONS } from '../../../dev/seed/surgeons.mjs';
import { createEmail } from '../accounts.mjs';
import { buildPhotos } from '../fixtures.mjs';
import { createOrganization } from '../organizations.mjs';

const YEAR_MS = 365 * 86_400_000;
const LONG_TITLE =
  'Robot-assisted laparoscopic pancreaticoduodenectomy with portal vein reconstruction and feeding jejunostomy, second look';

function buildRevision(recordId, text, reason) {
  return {
    id: `${recordId}-revision`,
    recordCollection: 'procedures',
    recordId,
    field: 'sections.sutures',
    text,
    reason,
    expiresAt: Date.now() + YEAR_MS,
  };
}

/** Creates an administrator who has the demo data, and a record in each unusual state. */
export async function createScenarioAccount() {
  const now = Date.now();
  const account = await createOrganization(6);
  await account.updateProfile({ displayName: 'Jordan Reyes' });
  await (await account.addMember()).updateProfile({ displayName: 'Sam Okafor' });
  await account.inviteMember(createEmail());

  const [backTablePhoto, mayoStandPhoto] = buildPhotos(2, 'total-knee');
  await account.addRecords({
    surgeons: [
      ...SURGEONS,
      { id: 'weiss', lastName: 'Weiss', deleted: true, deletedAt: now, unlinkedIds: ['lap-chole'] },
    ],
    procedures: [
      ...(await Promise.all(
        PROCEDURES.map((procedure) => addPayability(getAdminClient(), procedure)),
      )),
      {
        id: 'long',
        title: LONG_TITLE,
        code: '48150',
        payability: 'error',
        createdAt: now - YEAR_MS,
      },
    ],
    appointments: buildAppointments(now),
    journalNotes: buildNotes(now),
    photos: [
      backTablePhoto,
      { ...mayoStandPhoto, label: 'mayoStand' },
      { ...buildPhotos(1, 'long')[0], uploadState: 'pending' },
    ],
    revisions: [
      buildRevision(
        'total-knee',
        '#1 Vicryl CT-1 x3, capsule\n2-0 Vicryl CT-1 x2\nStaples',
        'edit',
      ),
      buildRevision('lap-chole', '0 Vicryl UR-6, fascia\n4-0 Vicryl PS-2', 'conflict'),
    ],
  });
  return account;
}
