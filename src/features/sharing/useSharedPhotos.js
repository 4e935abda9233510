import zipObject from 'lodash/zipObject';

import { formatCount } from '../../domain/text';
import { useServices, useSession } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';

const LINK_TIMEOUT_MS = 10_000;

export function listSharedPhotos(content) {
  return content.cards.flatMap((card) => card.photos);
}

/**
 * Prepares the photos of shared content. If some cannot be included yet, each function asks
 * whether to go on, and resolves to null if the user declines.
 */
export function useSharedPhotos() {
  const { callFunction } = useServices();
  const { photoLibrary } = useSession();
  const dialog = useDialog();

  function confirmOmission(content, includedCount) {
    const missingCount = listSharedPhotos(content).length - includedCount;
    if (missingCount === 0) return true;
    return dialog.confirmAction({
      title: `${formatCount(missingCount, 'photo')} can’t be included yet`,
      message:
        'Photos that are still syncing need a connection first. You can go on with everything else.',
      confirmLabel: 'Continue with the rest',
    });
  }

  async function requestLinks(photoIds) {
    if (photoIds.length === 0) return {};
    try {
      const { urls } = await callFunction(
        'createPhotoLinks',
        { photoIds },
        { timeoutMs: LINK_TIMEOUT_MS },
      );
      return zipObject(photoIds, urls);
    } catch (error) {
      if (error.reason === 'unreachable') return {};
      throw error;
    }
  }

  return {
    /** Resolves to the photos whose files are on this device. */
    async prepareFiles(content) {
      const photos = listSharedPhotos(content);
      const availability = await Promise.all(photos.map(photoLibrary.ensureFile));
      const localPhotos = photos.filter((_photo, index) => availability[index]);
      return (await confirmOmission(content, localPhotos.length)) ? localPhotos : null;
    },

    /** Resolves to an object that maps photo ids to links. */
    async prepareLinks(content) {
      const uploadedPhotos = listSharedPhotos(content).filter(
        ({ uploadState }) => uploadState === 'done',
      );
      const photoUrls = await requestLinks(uploadedPhotos.map(({ id }) => id));
      return (await confirmOmission(content, Object.keys(photoUrls).length)) ? photoUrls : null;
    },
  };
}
