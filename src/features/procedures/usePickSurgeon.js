import { selectSortedSurgeons } from '../../domain/selectors';
import { useLocalStore } from '../../services/hooks';
import { buildSurgeonOption } from '../records/recordOptions';
import { useOptionPicker } from '../records/useOptionPicker';
import { useQuickAdd } from '../records/useQuickAdd';

const NEW_SURGEON_OPTION = { id: 'new', title: 'New surgeon…' };

/** Returns `pickSurgeon(linkedIds)`, which resolves to the id of another or a new surgeon, if any. */
export function usePickSurgeon() {
  const store = useLocalStore();
  const pickOption = useOptionPicker();
  const { addSurgeon } = useQuickAdd();

  return async function pickSurgeon(linkedIds) {
    const options = selectSortedSurgeons(store.getState().records.surgeons)
      .filter((surgeon) => !linkedIds.includes(surgeon.id))
      .map(buildSurgeonOption);
    if (options.length === 0) return addSurgeon();
    const option = await pickOption({
      title: 'Link to surgeon',
      options: [NEW_SURGEON_OPTION, ...options],
    });
    return option === NEW_SURGEON_OPTION ? addSurgeon() : option?.id;
  };
}
