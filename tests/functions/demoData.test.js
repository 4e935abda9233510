import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { DEMO_EMAIL, seedDemoData } from '../../dev/seed/index.mjs';
import { PROCEDURES } from '../../dev/seed/procedures.mjs';
import { findOrCreateAccount } from '../../functions/src/auth/accounts';
import { trackAccount } from '../support/accounts.mjs';

const { firestore } = getAdminClient();

test('the demo account holds the sample cards', async () => {
  const uid = await findOrCreateAccount({ firestore }, DEMO_EMAIL);
  trackAccount(uid);

  await seedDemoData();

  const cards = await firestore.collection('procedures').where('ownerId', '==', uid).get();
  expect(cards.size).toBe(PROCEDURES.length);
});
