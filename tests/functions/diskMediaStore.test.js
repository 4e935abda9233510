import '../support/backend.mjs';

import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { defineMediaStoreContract } from '../support/mediaStoreContract';

describe('the disk MediaStore', () => {
  defineMediaStoreContract(() => getAdminClient().mediaStore);
});
