import fc from 'fast-check';

import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { updateSyncedRecord } from '../../functions/src/syncedRecords';
import { decodeDocument } from '../../src/services/firebase/documentCodec';
import { createFirestoreGateway } from '../../src/services/firebase/firestoreGateway';
import { connectAs, createClient } from '../support/rules';
import { waitForMs } from '../support/sync/faultyStorage';
import { runSimulation } from '../support/sync/runSimulation';
import { stepsArbitrary } from '../support/sync/simulationSteps';

// The steps and the retries' backoff take real time here.
const TIMEOUT_MS = 240_000;

function connectToEmulator({ firestore, uid }) {
  return {
    // Each process needs its own SDK instance: one instance shows its pending writes to all readers.
    openConnection: () => createFirestoreGateway(connectAs(uid), uid),
    updateAsFunction: (collection, recordId, getValues) =>
      updateSyncedRecord(getAdminClient().firestore.doc(`${collection}/${recordId}`), getValues),
    async listRecords(collection) {
      const snapshot = await firestore
        .collection(collection)
        .where('ownerId', '==', uid)
        .get({ source: 'server' });
      return snapshot.docs.map((document) => decodeDocument(document.data()));
    },
  };
}

test.each([1, 2, 3])(
  'the sync simulation holds against the real rules with seed %i',
  async (seed) => {
    const client = await createClient();
    const [steps] = fc.sample(
      stepsArbitrary.filter(({ length }) => length >= 60),
      { seed, numRuns: 1 },
    );

    const violations = await runSimulation({
      server: connectToEmulator(client),
      ownerId: client.uid,
      steps,
      advanceTime: waitForMs,
    });

    expect(violations).toEqual([]);
  },
  TIMEOUT_MS,
);
