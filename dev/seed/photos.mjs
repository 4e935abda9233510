import { readFile } from 'node:fs/promises';

import { writeRecords } from './writeRecords.mjs';
import { storePhotoFile } from '../../functions/src/media/photos.js';

const PHOTO_ROWS = [
  ['total-knee', 'backTable', 'Trials on the left, cement at the far end'],
  ['total-knee', 'mayoStand', 'Set for exposure'],
  ['total-hip', 'backTable', 'Broaches in size order'],
  ['laminectomy', 'mayoStand', 'Rongeurs nearest the surgeon'],
];

export async function seedPhotos(dependencies, ownerId) {
  const photos = PHOTO_ROWS.map(([procedureId, label, caption], rowIndex) => ({
    id: `photo-${rowIndex}`,
    createdAt: Date.now() + rowIndex,
    procedureId,
    label,
    caption,
    width: 1280,
    height: 960,
  }));
  await writeRecords(dependencies.firestore, ownerId, { photos });
  for (const { id, label } of photos) {
    await storePhotoFile(
      dependencies,
      { id, ownerId },
      await readFile(`dev/seed/images/${label}.jpg`),
    );
  }
}
