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
