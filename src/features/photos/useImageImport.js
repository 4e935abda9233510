import { addPhotos, PENDING_IMAGES_NAME } from './addPhotos';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import { useSession } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useTask } from '../records/useTask';

function describeOmissions({ skippedCount, unreadableCount }) {
  const sentences = [
    skippedCount > 0 &&
      `A card holds ${MAX_PHOTO_COUNT} photos, so ${formatCount(skippedCount, 'was', 'were')} skipped.`,
    unreadableCount > 0 &&
      `${formatCount(unreadableCount, 'image')} couldn’t be read. Try a JPEG or PNG.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function useImageImport() {
  const session = useSession();
  const dialog = useDialog();
  const { isRunning, runTask } = useTask('Couldn’t add the photo');

  async function importImages(target, getUris) {
    session.store.setDeviceValue(PENDING_IMAGES_NAME, { ...target, uris: [] });
    const uris = await getUris();
    const message = describeOmissions(await addPhotos(session, target, uris));
    if (message) dialog.showMessage({ title: 'Not every photo was added', message });
  }

  return {
    isRunning,
    startImport: (target, getUris) => runTask(() => importImages(target, getUris)),
  };
}
