const DEFAULT_PAGE_SIZE = 200;

/** Yields every document of `query`, reading one page at a time. */
export async function* paginateQuery(query, pageSize = DEFAULT_PAGE_SIZE) {
  let page = await query.limit(pageSize).get();
  yield* page.docs;
  while (page.size === pageSize) {
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
    yield* page.docs;
  }
}

export async function deleteQueryResults(query) {
  let page;
  do {
    page = await query.select().limit(DEFAULT_PAGE_SIZE).get();
    const batch = query.firestore.batch();
    page.docs.forEach((document) => batch.delete(document.ref));
    await batch.commit();
  } while (page.size === DEFAULT_PAGE_SIZE);
}
