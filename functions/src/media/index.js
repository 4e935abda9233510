import { z } from 'zod';

import { copyPhotoFile, handlePhotoFile } from './photoFile.js';
import { createPhotoLinks, openPhotoLink } from './photoLinks.js';
import { idSchema } from '../schemas.js';
import { purgePhotos } from './purgePhotos.js';

const MAX_LINK_COUNT = 1000;

export function createMediaFunctions({ defineCallable, defineEndpoint, defineJob }) {
  return {
    // Each request holds a whole photo in memory.
    photoFile: defineEndpoint(handlePhotoFile, { cors: true, memory: '512MiB', concurrency: 16 }),
    copyPhotoFile: defineCallable(z.object({ photoId: idSchema }), copyPhotoFile),
    createPhotoLinks: defineCallable(
      z.object({ photoIds: z.array(idSchema).max(MAX_LINK_COUNT) }),
      createPhotoLinks,
    ),
    photoLink: defineEndpoint(openPhotoLink),
    purgePhotos: defineJob('every 60 minutes', purgePhotos),
  };
}
