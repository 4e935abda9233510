import { openSystemSettings } from '../../services/device/externalLinks';
import { useDialog } from '../../shared/dialogs/useDialog';

/** Returns a function that explains a denied permission and offers the system's settings. */
export function usePermissionDialog() {
  const dialog = useDialog();

  return async function showPermissionDialog({ title, message }) {
    const isConfirmed = await dialog.confirmAction({
      title,
      message,
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  };
}
