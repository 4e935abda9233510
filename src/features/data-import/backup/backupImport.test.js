import { readFileSync } from 'node:fs';

import { zipSync } from 'fflate';

import { createOfflineStore, importFile, readFileContent } from '../../../../tests/support/imports';
import { buildUpdateChanges } from '../../../domain/changes';
import { buildExport } from '../../../domain/exportFormat';
import { selectDrafts } from '../../../services/store/stateSelectors';
import { listPendingItems } from '../applyImportPlan';
import { listZipPaths } from '../unzip';

// A file as version 1 wrote it. It must stay importable, so it is never regenerated.
const EXPORT_TEXT = readFileSync('tests/support/files/export-v1.json', 'utf8');
const EXPORT = JSON.parse(EXPORT_TEXT);

const importExport = (store) => importFile(store, 'export.json', EXPORT_TEXT);
const listRecords = (store, collection) => [...store.getState().records[collection].values()];

test('the same account gets back exactly what it exported', async () => {
  const store = createOfflineStore(EXPORT.account.id);

  await importExport(store);

  expect(buildExport({ records: store.getState().records, now: 0 }).records).toEqual(
    EXPORT.records,
  );
});

test('another account gets its own ids, with every reference remapped', async () => {
  const store = createOfflineStore('other');

  await importExport(store);

  const [
    {
      id: surgeonId,
      procedureIds: [procedureId],
    },
  ] = listRecords(store, 'surgeons');
  expect(surgeonId).not.toBe(EXPORT.records.surgeons[0].id);
  expect(listRecords(store, 'procedures')).toMatchObject([
    { id: procedureId, surgeonIds: [surgeonId] },
  ]);
  expect(listRecords(store, 'appointments')).toMatchObject([{ surgeonId, procedureId }]);
  expect(listRecords(store, 'revisions')).toMatchObject([{ recordId: procedureId }]);
});

test.each([EXPORT.account.id, 'other'])(
  'a second import by %s leaves a newer edit and has nothing to add',
  async (ownerId) => {
    const store = createOfflineStore(ownerId);
    await importExport(store);
    store.commitChanges(
      buildUpdateChanges('procedures', listRecords(store, 'procedures')[0], { title: 'TKA' }),
    );

    expect(listPendingItems(await importExport(store))).toEqual([]);
  },
);

describe('an export with text over its limit', () => {
  const draft = {
    text: 'x'.repeat(10_001),
    savedText: '',
    baseUpdatedAt: null,
    needsRevision: false,
  };
  const draftName = `surgeons/${EXPORT.records.surgeons[0].id}/generalPreferences`;
  const exportText = JSON.stringify({
    ...EXPORT,
    drafts: { [draftName]: draft, pastedNotes: 'Knee' },
  });
  let store;

  beforeEach(() => {
    store = createOfflineStore('other');
  });

  test('restores it as a draft of the same field', async () => {
    await importFile(store, 'export.json', exportText);

    const [{ id }] = listRecords(store, 'surgeons');
    expect(selectDrafts(store.getState())).toEqual({
      [`surgeons/${id}/generalPreferences`]: draft,
    });
  });

  test('does not restore it over a newer edit', async () => {
    await importExport(store);
    const [surgeon] = listRecords(store, 'surgeons');
    store.commitChanges(buildUpdateChanges('surgeons', surgeon, { generalPreferences: 'Short' }));

    await importFile(store, 'export.json', exportText);

    expect(selectDrafts(store.getState())).toEqual({});
  });
});

test.each([
  ['other JSON', '[]', 'isn’t a Scrubfolio export'],
  ['a newer version', JSON.stringify({ ...EXPORT, version: 2 }), 'from a newer Scrubfolio'],
  ['an invalid record', EXPORT_TEXT.replace('"Ortiz"', '""'), 'damaged at surgeons › 0 › lastName'],
  ['a truncated file', EXPORT_TEXT.slice(0, 200), 'damaged'],
])('refuses %s', async (_name, text, expectedMessage) => {
  await expect(readFileContent('export.json', text)).rejects.toThrow(expectedMessage);
});

test('an archive is refused by its unpacked size', () => {
  const archive = zipSync({ 'scrubfolio.json': new Uint8Array(1024 * 1024 + 1) });

  expect(() => listZipPaths(archive, 1)).toThrow('unpacks to more than 1 MB');
});
