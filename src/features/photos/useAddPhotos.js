import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import {
  isCameraSupported,
  pickImages,
  requestCameraPermission,
  takePhoto,
} from '../../services/device/imagePicker';
import { useDialog } from '../../shared/dialogs/useDialog';
import { usePermissionDialog } from '../records/usePermissionDialog';
import { PhotoSourceChooser } from './components/PhotoSourceChooser';
import { useImageImport } from './useImageImport';

export function useAddPhotos(procedureId) {
  const { showDialog } = useDialog();
  const showPermissionDialog = usePermissionDialog();
  const { isRunning, startImport } = useImageImport();

  async function takePhotoIfPermitted() {
    if (await requestCameraPermission()) return takePhoto();
    await showPermissionDialog('camera');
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
