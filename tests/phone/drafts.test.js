import { describeDraft } from '../../src/features/sync-status/describeDraft';
import { buildRecords } from '../support/records';

const records = buildRecords({ surgeons: [{ id: 'ortiz', lastName: 'Ortiz' }] });

test.each([
  ['surgeons/ortiz/generalPreferences', 'SurgeonDetail', { surgeonId: 'ortiz' }],
  ['surgeons/ortiz/form', 'SurgeonEdit', { surgeonId: 'ortiz' }],
  ['surgeons/new/form', 'SurgeonEdit', undefined],
  ['procedures/new-ortiz/form', 'ProcedureEdit', { surgeonId: 'ortiz' }],
  ['appointments/new-blank/form', 'AppointmentEdit', undefined],
  ['pastedNotes/form', 'PasteNotes', undefined],
])('the draft %s opens %s', (draftName, expectedRouteName, expectedParams) => {
  const { routeName, params } = describeDraft(draftName, records);

  expect([routeName, params]).toEqual([expectedRouteName, expectedParams]);
});
