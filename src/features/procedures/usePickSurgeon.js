import { selectSortedSurgeons } from '../../domain/selectors';
import { useLocalStore } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { buildSurgeonOption } from '../records/recordOptions';
import { useOptionPicker } from '../records/useOptionPicker';

/** Returns `pickSurgeon(linkedIds)`, which resolves to the id of another surgeon, or undefined. */
export function usePickSurgeon() {
  const store = useLocalStore();
  const dialog = useDialog();
  const pickOption = useOptionPicker();

  return async function pickSurgeon(linkedIds) {
    const options = selectSortedSurgeons(store.getState().records.surgeons)
      .filter((surgeon) => !linkedIds.includes(surgeon.id))
      .map(buildSurgeonOption);
    if (options.length > 0) return (await pickOption({ title: 'Link to surgeon', options }))?.id;

    await dialog.showMessage({
      title: 'No surgeon left to link',
      message: 'Add the surgeon on the Surgeons tab first, then link this card.',
    });
    return undefined;
  };
}
