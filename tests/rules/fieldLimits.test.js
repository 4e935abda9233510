import { COLLECTIONS } from '../../src/domain/collections';
import { createClient, createRecord, DENIED, updateRecord } from '../support/rules';

const TEXT_FIELDS = Object.entries(COLLECTIONS).flatMap(([collection, { textFields }]) =>
  Object.entries(textFields).map(([field, { maxLength }]) => [collection, field, maxLength]),
);

let owner;

beforeAll(async () => {
  owner = await createClient();
});

async function writeField(collection, field, value) {
  return updateRecord(owner, await createRecord(owner, collection), { [field]: value });
}

describe.each(TEXT_FIELDS)('%s.%s', (collection, field, maxLength) => {
  test('accepts the app’s maximum length', async () => {
    await expect(writeField(collection, field, 'X'.repeat(maxLength))).resolves.toBeUndefined();
  });

  test('refuses one character more', async () => {
    await expect(writeField(collection, field, 'X'.repeat(maxLength + 1))).rejects.toMatchObject(
      DENIED,
    );
  });

  test('refuses a number', async () => {
    await expect(writeField(collection, field, 7)).rejects.toMatchObject(DENIED);
  });
});

test.each([
  ['surgeons', 'lastName', ''],
  ['surgeons', 'procedureIds', 'knee'],
  ['procedures', 'title', ''],
  ['procedures', 'sections.dressings', 'Aquacel'],
  ['procedures', 'surgeonIds', null],
  ['procedures', 'payability', 'maybe'],
  ['procedures', 'payabilityResult', { state: 'payable' }],
  ['procedures', 'confirmedAt', 'today'],
  ['appointments', 'startAt', null],
  ['appointments', 'durationMin', 0],
  ['appointments', 'reminderMin', -5],
  ['appointments', 'deviceEventId', '17'],
  ['journalNotes', 'surgeonId', 'a/b'],
  ['photos', 'label', 'floor'],
  ['photos', 'width', 4096],
  ['revisions', 'reason', 'other'],
  ['revisions', 'expiresAt', null],
])('refuses %s.%s = %j', async (collection, field, value) => {
  await expect(writeField(collection, field, value)).rejects.toMatchObject(DENIED);
});

describe.each([
  ['uploadState', 'done'],
  ['storageKey', 'photos/other/1.jpg'],
  ['url', 'https://example.com/1.jpg'],
])('the server-only field photos.%s', (field, value) => {
  test('cannot be set on a new photo', async () => {
    await expect(createRecord(owner, 'photos', { [field]: value })).rejects.toMatchObject(DENIED);
  });

  test('cannot be changed', async () => {
    await expect(writeField('photos', field, value)).rejects.toMatchObject(DENIED);
  });
});
