import fc from 'fast-check';

import { buildCreateChanges, getFieldValue } from '../../../src/domain/changes';
import { buildCloneProcedureChanges } from '../../../src/domain/cloning';
import { buildDeleteChanges, buildRestoreChanges } from '../../../src/domain/deletion';
import { buildExport } from '../../../src/domain/exportFormat';
import { buildLinkChanges, buildUnlinkChanges } from '../../../src/domain/links';
import { getPlanContext } from '../../../src/features/data-import/applyImportPlan';
import { planBackupImport } from '../../../src/features/data-import/backup/planBackupImport';
import { readJsonBackup } from '../../../src/features/data-import/backup/readBackup';

const INITIAL_VALUES = {
  surgeons: { lastName: 'Ortiz' },
  procedures: { title: 'Knee' },
  appointments: { startAt: 0 },
  journalNotes: {},
  photos: { procedureId: 'card', width: 1, height: 1 },
};
const COLLECTIONS = Object.keys(INITIAL_VALUES);

const EDITED_FIELDS = [
  { collection: 'procedures', field: 'sections.sutures' },
  { collection: 'procedures', field: 'sections.instruments' },
  { collection: 'surgeons', field: 'generalPreferences' },
  { collection: 'appointments', field: 'notes' },
  { collection: 'journalNotes', field: 'body' },
  { collection: 'photos', field: 'caption' },
];

export function buildInitialChanges(createId) {
  return COLLECTIONS.flatMap((collection) =>
    buildCreateChanges(collection, createId(), INITIAL_VALUES[collection]),
  );
}

function pickItem(items, index) {
  return items[index % items.length];
}

function pickRecord(device, collection, index) {
  return pickItem([...device.store.getState().records[collection].values()], index);
}

function openEditor({ device, editors }, { firstIndex, secondIndex }) {
  const { collection, field } = pickItem(EDITED_FIELDS, firstIndex);
  const record = pickRecord(device, collection, secondIndex);
  editors.set(device.store, {
    target: { collection, recordId: record.id, field },
    loadedText: getFieldValue(record, field),
    baseUpdatedAt: record.fieldUpdatedAt[field] ?? null,
  });
}

/** Saves a unique text from the device's open editor, which may have loaded its field long ago. */
function saveText(context, step) {
  const { device, editors, edits, createId } = context;
  if (!editors.has(device.store)) openEditor(context, step);
  const { target, loadedText, baseUpdatedAt } = editors.get(device.store);
  const edit = { ...target, text: createId(), replacedText: loadedText, isSaved: false };

  const { changes } = device.store.commitChanges([{ ...target, value: edit.text, baseUpdatedAt }]);
  editors.set(device.store, { target, loadedText: edit.text, baseUpdatedAt: changes[0].updatedAt });
  device.store.flushWrites().then((isSaved) => Object.assign(edit, { isSaved }));
  edits.push(edit);
}

function toggleLink({ device }, { firstIndex, secondIndex }) {
  const surgeon = pickRecord(device, 'surgeons', firstIndex);
  const procedure = pickRecord(device, 'procedures', secondIndex);
  const buildChanges = surgeon.procedureIds.includes(procedure.id)
    ? buildUnlinkChanges
    : buildLinkChanges;
  device.store.commitChanges(buildChanges(surgeon.id, procedure.id));
}

function toggleDeletion({ device }, { firstIndex, secondIndex }) {
  const collection = pickItem(COLLECTIONS, firstIndex);
  const record = pickRecord(device, collection, secondIndex);
  device.store.commitChanges(
    (record.deleted ? buildRestoreChanges : buildDeleteChanges)(collection, record),
  );
}

function createRecord({ device, createId }, { firstIndex }) {
  const collection = pickItem(COLLECTIONS, firstIndex);
  device.store.commitChanges(
    buildCreateChanges(collection, createId(), INITIAL_VALUES[collection]),
  );
}

function cloneCard({ device, createId }, { firstIndex }) {
  device.store.commitChanges(
    buildCloneProcedureChanges(pickRecord(device, 'procedures', firstIndex), createId()),
  );
}

function exportData({ device, exportTexts }) {
  const { ownerId, getState } = device.store;
  exportTexts.push(
    JSON.stringify(buildExport({ account: { id: ownerId }, records: getState().records, now: 0 })),
  );
}

/** Imports an export that any device made earlier. */
async function importData({ device: { store }, exportTexts }, { firstIndex }) {
  if (exportTexts.length === 0) return;
  const backup = readJsonBackup(Buffer.from(pickItem(exportTexts, firstIndex)));
  const { items } = await planBackupImport(backup, getPlanContext(store));
  store.commitMutations(items.map(({ changes }) => changes));
}

async function finishUpload({ server }, { firstIndex }) {
  const { id } = pickItem(await server.listRecords('photos'), firstIndex);
  await server.updateAsFunction('photos', id, () => ({ uploadState: 'done' }));
}

/** Does what the purge and reduction jobs do to a photo or a note that is still deleted. */
async function purgeRecord({ server }, { firstIndex, secondIndex }) {
  const [collection, values] = pickItem(
    [
      ['photos', { storageKey: '' }],
      ['journalNotes', { body: '' }],
    ],
    firstIndex,
  );
  const { id } = pickItem(await server.listRecords(collection), secondIndex);
  await server.updateAsFunction(collection, id, ({ deleted }) =>
    deleted ? { ...values, purgedAt: Date.now() } : null,
  );
}

function createFaultToggle(faultName) {
  return ({ device }) => Object.assign(device.faults, { [faultName]: !device.faults[faultName] });
}

function scheduleCrash({ device }, { firstIndex }) {
  device.faults.writesUntilCrash = firstIndex;
}

/** Each step's function, and its weight among the generated steps. */
export const STEPS = {
  openEditor: [openEditor, 4],
  saveText: [saveText, 12],
  toggleLink: [toggleLink, 4],
  toggleDeletion: [toggleDeletion, 3],
  createRecord: [createRecord, 1],
  cloneCard: [cloneCard, 1],
  exportData: [exportData, 1],
  importData: [importData, 1],
  finishUpload: [finishUpload, 1],
  purgeRecord: [purgeRecord, 1],
  toggleNetwork: [createFaultToggle('isOffline'), 3],
  toggleRefusal: [createFaultToggle('isRefused'), 1],
  toggleFullDisk: [createFaultToggle('isDiskFull'), 1],
  loseAcknowledgement: [createFaultToggle('losesNextAcknowledgement'), 2],
  scheduleCrash: [scheduleCrash, 2],
};

export const DEVICE_COUNT = 3;

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEPS).map(([name, [, weight]]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  firstIndex: fc.nat(5),
  secondIndex: fc.nat(2),
  delayMs: fc.constantFrom(0, 1, 5, 15, 50, 400),
});

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
