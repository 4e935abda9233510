import { createFaultyStorage } from './sync/faultyStorage';
import { applyImportPlan, getPlanContext } from '../../src/features/data-import/applyImportPlan';
import { planBackupImport } from '../../src/features/data-import/backup/planBackupImport';
import { readImportFile } from '../../src/features/data-import/readImportFile';
import { matchColumns } from '../../src/features/data-import/spreadsheet/columns';
import { planSpreadsheetImport } from '../../src/features/data-import/spreadsheet/planSpreadsheetImport';
import { createUserStorage } from '../../src/services/storage/scopedStorage';
import { createLocalStore } from '../../src/services/store/localStore';

export function createOfflineStore(ownerId = 'owner') {
  const storage = createUserStorage(
    createFaultyStorage(new Map(), { writesUntilCrash: Infinity }),
    ownerId,
  );
  return createLocalStore({ storage, ownerId, clientId: 'test' });
}

export function readFileContent(name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return readImportFile({ name, size: bytes.length, loadBytes: async () => bytes });
}

async function planFileImport(store, name, content) {
  const { sheets, backup } = await readFileContent(name, content);
  const context = getPlanContext(store);
  if (backup) return planBackupImport(backup, context);
  const [{ table }] = sheets;
  return planSpreadsheetImport(table, matchColumns(table.headers), context);
}

/** Imports a file with its columns as matched, and returns the plan. */
export async function importFile(store, name, content) {
  const plan = await planFileImport(store, name, content);
  await applyImportPlan(plan, { store }, jest.fn());
  return plan;
}
