import { useDialog } from '../../shared/dialogs/useDialog';

/** Returns the action that calls `onDiscard` once the user agrees to lose an unsynced `noun`. */
export function useDiscardAction(noun, onDiscard) {
  const dialog = useDialog();

  async function confirmDiscard() {
    const isConfirmed = await dialog.confirmAction({
      title: `Discard this ${noun}?`,
      message: 'It exists only on this device, so it will be gone for good.',
      confirmLabel: `Discard ${noun}`,
      tone: 'danger',
    });
    if (isConfirmed) onDiscard();
  }

  return { label: 'Discard', tone: 'danger', onPress: confirmDiscard };
}
