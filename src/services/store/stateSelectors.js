import { DRAFT_PREFIX, selectEntries, UNSENT_DISPLAY_NAME } from './storageLayout';
import { COLLECTION_NAMES } from '../../domain/collections';

export function selectIsFullyLoaded(state) {
  return state.loadedCollections.length === COLLECTION_NAMES.length;
}

export function selectIsCollectionLoaded(state, collection) {
  return state.loadedCollections.includes(collection);
}

/** Returns whether `collection` is loaded and has synced once, so that a missing record is absent. */
export function selectIsCollectionComplete(state, collection) {
  return selectIsCollectionLoaded(state, collection) && collection in state.cursors;
}

export function selectHasAllData(state) {
  return COLLECTION_NAMES.every((collection) => selectIsCollectionComplete(state, collection));
}

export function selectDrafts(state) {
  return Object.fromEntries(selectEntries(Object.entries(state.deviceValues), DRAFT_PREFIX));
}

/** Lists the names of the drafts, except the unsent display name and those of deleted records. */
export function selectDraftNames(state) {
  const isOfDeletedRecord = (draftName) => {
    const [collection, recordId] = draftName.split('/');
    return state.records[collection]?.get(recordId)?.deleted;
  };
  return Object.keys(selectDrafts(state)).filter(
    (name) => DRAFT_PREFIX + name !== UNSENT_DISPLAY_NAME && !isOfDeletedRecord(name),
  );
}
