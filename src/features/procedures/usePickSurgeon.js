import { buildCreateChanges } from '../../domain/changes';
import { selectSortedSurgeons } from '../../domain/selectors';
import { createRecordId } from '../../services/createRecordId';
import { useLocalStore } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { buildSurgeonOption } from '../records/recordOptions';
import { useOptionPicker } from '../records/useOptionPicker';
import { NewSurgeonForm } from './components/NewSurgeonForm';

const NEW_SURGEON_OPTION = { id: 'new', title: 'New surgeon…' };

/** Returns `pickSurgeon(linkedIds)`, which resolves to the id of another or a new surgeon, if any. */
export function usePickSurgeon() {
  const store = useLocalStore();
  const { showDialog } = useDialog();
  const pickOption = useOptionPicker();

  async function createSurgeon() {
    const lastName = await showDialog({
      title: 'New surgeon',
      renderContent: (closeDialog) => <NewSurgeonForm onSubmit={closeDialog} />,
    });
    if (!lastName) return undefined;
    const surgeonId = createRecordId();
    store.commitChanges(buildCreateChanges('surgeons', surgeonId, { lastName }));
    return surgeonId;
  }

  return async function pickSurgeon(linkedIds) {
    const options = selectSortedSurgeons(store.getState().records.surgeons)
      .filter((surgeon) => !linkedIds.includes(surgeon.id))
      .map(buildSurgeonOption);
    if (options.length === 0) return createSurgeon();
    const option = await pickOption({
      title: 'Link to surgeon',
      options: [NEW_SURGEON_OPTION, ...options],
    });
    return option === NEW_SURGEON_OPTION ? createSurgeon() : option?.id;
  };
}
