import zipObject from 'lodash/zipObject';

import { buildPrintHtml } from './printHtml';

/** Resolves to the printable HTML of `content`, with those of its photos that are `localPhotos`. */
export async function renderPrintPage({ photoLibrary }, content, localPhotos) {
  const photoIds = localPhotos.map(({ id }) => id);
  const uris = await Promise.all(photoIds.map(photoLibrary.files.getPrintableUri));
  return buildPrintHtml(content, zipObject(photoIds, uris));
}
