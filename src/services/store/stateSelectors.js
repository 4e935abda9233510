import { DRAFT_PREFIX, selectEntries } from './storageLayout';
import { COLLECTION_NAMES } from '../../domain/collections';

export function selectIsFullyLoaded(state) {
  return state.loadedCollections.length === COLLECTION_NAMES.length;
}

/** Returns whether `collection` is loaded and has synced once, so that a missing record is absent. */
export function selectIsCollectionComplete(state, collection) {
  return state.loadedCollections.includes(collection) && collection in state.cursors;
}

export function selectHasAllData(state) {
  return COLLECTION_NAMES.every((collection) => selectIsCollectionComplete(state, collection));
}

export function selectDrafts(state) {
  return Object.fromEntries(selectEntries(Object.entries(state.deviceValues), DRAFT_PREFIX));
}

export function selectDraftCount(state) {
  const isOfDeletedRecord = (draftName) => {
    const [collection, recordId] = draftName.split('/');
    return state.records[collection]?.get(recordId)?.deleted;
  };
  return Object.keys(selectDrafts(state)).filter((name) => !isOfDeletedRecord(name)).length;
}
