import { randomBytes } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { hashKey } from '../hashKey.js';
import { MAX_TTL_SECONDS } from './mediaStore.js';
import { getPhotoKey, readOwnPhoto } from './photos.js';
import { renderUnavailablePage } from './unavailablePage.js';

// Hexadecimal, because messaging apps drop a trailing "-" or "_" from a link.
const TOKEN_BYTE_COUNT = 10;

async function createPhotoLink({ firestore, mediaStore, settings }, uid, photoId) {
  const photo = await readOwnPhoto(firestore, uid, photoId);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  await firestore
    .collection('photoLinks')
    .doc(hashKey(token))
    .create({
      ownerId: uid,
      photoId,
      procedureId: photo.procedureId,
      signedUrl: await mediaStore.signedUrl(getPhotoKey(photo), MAX_TTL_SECONDS),
      expiresAt: Timestamp.fromMillis(Date.now() + MAX_TTL_SECONDS * 1000),
    });
  return `${settings.photoLinkBaseUrl}/${token}`;
}

/** Returns `{ urls }`: a short link that lasts 7 days for each of `input.photoIds`, in order. */
export async function createPhotoLinks(dependencies, { input, profile }) {
  return {
    urls: await Promise.all(
      input.photoIds.map((photoId) => createPhotoLink(dependencies, profile.id, photoId)),
    ),
  };
}

async function isPhotoAvailable(firestore, { photoId, procedureId }) {
  const [photo, procedure] = await firestore.getAll(
    firestore.doc(`photos/${photoId}`),
    firestore.doc(`procedures/${procedureId}`),
  );
  return photo.get('deleted') === false && procedure.get('deleted') === false;
}

/** Redirects a short link to its signed URL. It needs no account. */
export async function openPhotoLink({ firestore }, request, response) {
  const token = request.path.split('/').at(-1);
  const link = (await firestore.collection('photoLinks').doc(hashKey(token)).get()).data();

  if (!link || link.expiresAt.toMillis() <= Date.now()) {
    const explanation =
      'Photo links work for 7 days. Check that the link is complete, or ask your colleague to share it again.';
    response.status(410).send(renderUnavailablePage('This link no longer works', explanation));
  } else if (await isPhotoAvailable(firestore, link)) {
    response.redirect(link.signedUrl);
  } else {
    response
      .status(410)
      .send(
        renderUnavailablePage('This photo was deleted', 'Ask your colleague for a current one.'),
      );
  }
}
