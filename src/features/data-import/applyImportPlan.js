import chunk from 'lodash/chunk';

import { yieldToEventLoop } from '../../shared/utils/timeSlicing';

const ITEMS_PER_CHUNK = 40;

/** Returns what a planner compares an import with. */
export function getPlanContext(store) {
  const { records, deviceValues } = store.getState();
  return { records, deviceValues, ownerId: store.ownerId };
}

export function listPendingItems(plan) {
  return plan.items.filter(
    ({ changes, drafts = [], readPhoto }) => changes.length + drafts.length > 0 || readPhoto,
  );
}

/** Queues one mutation per item of `plan`, in chunks, so that the screen can show `onProgress`. */
export async function applyImportPlan(plan, { store, photoLibrary }, onProgress) {
  const items = listPendingItems(plan);
  let doneCount = 0;

  for (const chunkItems of chunk(items, ITEMS_PER_CHUNK)) {
    onProgress({ value: doneCount, maximum: items.length });
    await yieldToEventLoop();
    for (const { id, readPhoto } of chunkItems) {
      if (readPhoto) await photoLibrary.saveFile(id, readPhoto());
    }
    store.commitMutations(chunkItems.map(({ changes }) => changes));
    for (const [name, draft] of chunkItems.flatMap(({ drafts = [] }) => drafts)) {
      store.setDeviceValue(name, draft);
    }
    await store.flushWrites();
    doneCount += chunkItems.length;
  }
}
