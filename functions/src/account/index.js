import { z } from 'zod';

import { deleteAccount, finishAccountDeletions } from './deleteAccount.js';
import { reduceDeletedRecords } from './reduceDeletedRecords.js';

export function createAccountFunctions({ defineCallable, defineJob }) {
  return {
    deleteAccount: defineCallable(z.object({}), deleteAccount, { timeoutSeconds: 540 }),
    finishAccountDeletions: defineJob('every 30 minutes', finishAccountDeletions),
    reduceDeletedRecords: defineJob('every 24 hours', reduceDeletedRecords),
  };
}
