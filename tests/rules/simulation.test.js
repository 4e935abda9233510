import fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues';

import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { updateSyncedRecord } from '../../functions/src/syncedRecords';
import { createFirestoreGateway } from '../../src/services/firebase/firestoreGateway';
import { createAccount } from '../support/accounts.mjs';
import { connectAs } from '../support/rules';
import { waitForMs } from '../support/sync/faultyStorage';
import { runSimulation } from '../support/sync/runSimulation';
import { stepsArbitrary } from '../support/sync/simulationSteps';

// The steps and the retries' backoff take real time here.
const TIMEOUT_MS = 240_000;

function decodeAdminDocument(document) {
  return mapValues(document.data(), (value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
}

function connectToEmulator(uid) {
  const { firestore } = getAdminClient();
  return {
    // Each process needs its own SDK instance: one instance shows its pending writes to all readers.
    openConnection: () => createFirestoreGateway(connectAs(uid), uid),
    updateAsFunction: (collection, recordId, getValues) =>
      updateSyncedRecord(firestore.doc(`${collection}/${recordId}`), getValues),
    async listRecords(collection) {
      const snapshot = await firestore.collection(collection).where('ownerId', '==', uid).get();
      return snapshot.docs.map(decodeAdminDocument);
    },
  };
}

test.each([1, 2, 3])(
  'the sync simulation holds against the real rules with seed %i',
  async (seed) => {
    const { uid } = await createAccount();
    const [steps] = fc.sample(
      stepsArbitrary.filter(({ length }) => length >= 60),
      { seed, numRuns: 1 },
    );

    const violations = await runSimulation({
      server: connectToEmulator(uid),
      ownerId: uid,
      steps,
      advanceTime: waitForMs,
    });

    expect(violations).toEqual([]);
  },
  TIMEOUT_MS,
);
