import noop from 'lodash/noop.js';

import { createFieldTimestamp } from '../../../src/domain/fieldTimestamp.js';

// An action is `(page, account) => Promise`. A function named create… returns one.

const FIRESTORE_URL_PATTERN = /google\.firestore/;

export function createClick(name, role = 'button') {
  return (page) => page.getByRole(role, { name }).first().click();
}

export function createFill(label, text) {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

export function createCsvChoice(text) {
  return async (page) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      createClick('Choose a spreadsheet')(page),
    ]);
    await fileChooser.setFiles({
      name: 'cards.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(text, 'latin1'),
    });
  };
}

export const blockFirestore = (page) => page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
export const stallFirestore = (page) => page.route(FIRESTORE_URL_PATTERN, noop);
export const unblockFirestore = (page) => page.unroute(FIRESTORE_URL_PATTERN);
export const enableOfflineMode = (page) => page.context().setOffline(true);
export const disableOfflineMode = (page) => page.context().setOffline(false);
export const reloadPage = (page) => page.reload();
export const expireSignIn = (_page, account) => account.setDisabled(true);

/** Makes IndexedDB writes of records and mutations fail until the page is loaded again. */
export function failStorageWrites(page) {
  return page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function putOrThrow(value, key) {
      if (!/\/(record|mutation)\//.test(key)) return put.call(this, value, key);
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
}

function storeUserEntry(page, { uid }, key, value) {
  return page.evaluate(
    async (entry) => {
      const request = indexedDB.open('scrubfolio');
      await new Promise((resolve) => request.addEventListener('success', resolve));
      const transaction = request.result.transaction('entries', 'readwrite');
      transaction.objectStore('entries').put(entry.json, entry.key);
      await new Promise((resolve) => transaction.addEventListener('complete', resolve));
    },
    { key: `users/${uid}/${key}`, json: JSON.stringify(value) },
  );
}

export const storeNewerFormat = (page, account) =>
  storeUserEntry(page, account, 'formatVersion', 2);

/** Queues a section that is longer than the rules allow. */
export function queueInvalidChange(page, account) {
  const id = createFieldTimestamp(Date.now(), 'test');
  const change = {
    collection: 'procedures',
    recordId: account.getId('cataract'),
    field: 'sections.sutures',
    value: 'x'.repeat(10_001),
    baseUpdatedAt: null,
    updatedAt: id,
  };
  return storeUserEntry(page, account, `mutation/${id}`, { id, changes: [change] });
}
