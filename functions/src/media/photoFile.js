import { readActiveProfile } from '../profiles.js';
import { createRefusal, parseInput } from '../refusal.js';
import {
  copySourceFile,
  getPhotoKey,
  JPEG_CONTENT_TYPE,
  readOwnPhoto,
  storePhotoFile,
} from './photos.js';
import { idSchema } from '../schemas.js';

const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

async function authenticateRequest({ auth, firestore }, request) {
  const idToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
  const { uid } = await auth.verifyIdToken(idToken).catch(() => {
    throw createRefusal('unauthenticated', 'signed-out');
  });
  return readActiveProfile(firestore, uid);
}

async function receiveFile(dependencies, photo, { rawBody: bytes }) {
  if (bytes?.length > MAX_PHOTO_BYTE_COUNT) {
    throw createRefusal('invalid-argument', 'photo-too-large');
  }
  if (!bytes?.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createRefusal('invalid-argument', 'not-a-jpeg');
  }
  if (photo.uploadState !== 'done') await storePhotoFile(dependencies, photo, bytes);
}

/** `PUT ?photoId=` uploads the caller's photo; `GET ?photoId=` downloads it. */
export async function handlePhotoFile(dependencies, request, response) {
  const profile = await authenticateRequest(dependencies, request);
  const photo = await readOwnPhoto(
    dependencies.firestore,
    profile.id,
    parseInput(idSchema, request.query.photoId),
  );

  if (request.method === 'PUT') {
    await receiveFile(dependencies, photo, request);
    response.json({});
    return;
  }
  const file = await dependencies.mediaStore.get(getPhotoKey(photo));
  if (!file) throw createRefusal('not-found', 'photo-not-found');
  response.type(JPEG_CONTENT_TYPE).send(file.bytes);
}

export async function copyPhotoFile(dependencies, { input, profile }) {
  const photo = await readOwnPhoto(dependencies.firestore, profile.id, input.photoId);
  const hasFile =
    photo.uploadState === 'done' ||
    (photo.sourcePhotoId && (await copySourceFile(dependencies, photo)));
  if (!hasFile) throw createRefusal('not-found', 'photo-not-found');
  return {};
}
