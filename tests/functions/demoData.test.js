import { DEMO_EMAIL, seedDemoData } from '../../dev/seed/index.mjs';
import { PROCEDURES } from '../../dev/seed/procedures.mjs';
import { createAccount } from '../support/accounts.mjs';

test('the demo account holds the sample cards', async () => {
  await seedDemoData();

  const account = await createAccount({}, DEMO_EMAIL);

  expect(await account.listRecords('procedures')).toHaveLength(PROCEDURES.length);
});
