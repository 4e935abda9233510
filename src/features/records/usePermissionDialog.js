import { openSystemSettings } from '../../services/device/externalLinks';
import { useDialog } from '../../shared/dialogs/useDialog';

const EXPLANATIONS = {
  calendar: {
    title: 'Calendar access is off',
    message:
      'Scrubfolio needs full access to your calendar to add this case and keep it up to date.',
  },
  camera: {
    title: 'Camera access is off',
    message:
      'Allow the camera in your phone’s settings to photograph a setup, or choose a photo from the gallery.',
  },
};

/** Returns a function that explains a denied `permissionName` and offers the system's settings. */
export function usePermissionDialog() {
  const dialog = useDialog();

  return async function showPermissionDialog(permissionName) {
    const isConfirmed = await dialog.confirmAction({
      ...EXPLANATIONS[permissionName],
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  };
}
