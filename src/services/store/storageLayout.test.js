import { readFileSync } from 'node:fs';

import { createLocalStore } from './localStore';
import { selectDrafts } from './stateSelectors';
import { createFaultyStorage } from '../../../tests/support/sync/faultyStorage';
import { COLLECTION_NAMES } from '../../domain/collections';
import { createUserStorage } from '../storage/scopedStorage';

// A device's entries as format 1 stored them. They must stay readable, so the file is never regenerated.
const ENTRIES = JSON.parse(readFileSync('tests/support/files/storage-v1.json', 'utf8'));

describe('storage in format 1', () => {
  let store;

  beforeEach(async () => {
    const disk = new Map(
      Object.entries(ENTRIES).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    const storage = createUserStorage(
      createFaultyStorage(disk, { writesUntilCrash: Infinity }),
      'owner',
    );
    store = createLocalStore({ storage, ownerId: 'owner', clientId: 'test' });
    await store.loadMetadata();
    for (const collection of COLLECTION_NAMES) await store.loadCollection(collection);
  });

  test('opens with its queued edit on top of the server copy', () => {
    expect(store.getRecord('surgeons', 'ortiz')).toMatchObject({
      lastName: 'Ortiz',
      gloveSize: '7',
    });
  });

  test('keeps its cursor', () => {
    expect(store.getState().cursors).toEqual({ surgeons: 1799500000000 });
  });

  test('keeps its draft', () => {
    expect(selectDrafts(store.getState())).toEqual({ pastedNotes: 'Total knee' });
  });
});
