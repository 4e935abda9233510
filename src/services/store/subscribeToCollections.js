/** Calls `onChange` whenever one of `collections` changes in `store`. Returns the unsubscriber. */
export function subscribeToCollections(store, collections, onChange) {
  return store.subscribe(({ records }, previousState) => {
    if (collections.some((name) => records[name] !== previousState.records[name])) onChange();
  });
}
