import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent } from 'react';

import { addPhotos, PENDING_IMAGES_NAME } from './addPhotos';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import {
  isCameraSupported,
  pickImages,
  recoverPickedImages,
  requestCameraPermission,
  takePhoto,
} from '../../services/device/imagePicker';
import { useSession } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { usePermissionDialog } from '../records/usePermissionDialog';
import { useTask } from '../records/useTask';
import { PhotoSourceChooser } from './components/PhotoSourceChooser';

function describeOmissions({ skippedCount, unreadableCount }) {
  const sentences = [
    skippedCount > 0 &&
      `A card holds ${MAX_PHOTO_COUNT} photos, so ${formatCount(skippedCount, 'was', 'were')} skipped.`,
    unreadableCount > 0 &&
      `${formatCount(unreadableCount, 'image')} couldn’t be read. Try a JPEG or PNG.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function useImageImport() {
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

export function useAddPhotos(procedureId) {
  const { showDialog } = useDialog();
  const showPermissionDialog = usePermissionDialog();
  const { isRunning, startImport } = useImageImport();

  async function takePhotoIfPermitted() {
    if (await requestCameraPermission()) return takePhoto();
    await showPermissionDialog({
      title: 'Camera access is off',
      message:
        'Allow the camera in your phone’s settings to photograph a setup, or choose a photo from the gallery.',
    });
    return [];
  }

  async function showSourceChooser() {
    const sources = [
      ...(isCameraSupported
        ? [{ label: 'Camera', icon: Camera, getUris: takePhotoIfPermitted }]
        : []),
      { label: 'Gallery', icon: Images, getUris: pickImages },
    ];
    const choice = await showDialog({
      title: 'Add photo',
      renderContent: (closeDialog) => (
        <PhotoSourceChooser sources={sources} onChoose={closeDialog} />
      ),
    });
    if (choice) await startImport({ procedureId, label: choice.label }, choice.source.getUris);
  }

  return { isAdding: isRunning, showSourceChooser };
}

/** Adds the images that were picked just before the app was ended. */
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
