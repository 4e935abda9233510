import { useEffect, useEffectEvent } from 'react';

import { PENDING_IMAGES_NAME } from './addPhotos';
import { useImageImport } from './useImageImport';
import { recoverPickedImages } from '../../services/device/imagePicker';
import { useSession } from '../../services/hooks';

/** Adds the images that were picked just before the process was terminated. */
export function usePickedImageRecovery() {
  const { store } = useSession();
  const { startImport } = useImageImport();
  const recoverImages = useEffectEvent(({ uris, ...target }) =>
    startImport({ ...target, isRecovery: true }, async () => [
      ...uris,
      ...(await recoverPickedImages()),
    ]),
  );

  useEffect(() => {
    const target = store.getState().deviceValues[PENDING_IMAGES_NAME];
    if (target) recoverImages(target);
  }, [store]);
}
