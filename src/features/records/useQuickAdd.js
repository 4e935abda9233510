import { QuickAddForm } from './components/QuickAddForm';
import { buildCreateChanges } from '../../domain/changes';
import { buildCreateProcedureChanges } from '../../domain/procedures';
import { procedureSchema, surgeonSchema } from '../../domain/schemas';
import { createRecordId } from '../../services/createRecordId';
import { useLocalStore } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';

const SURGEON_FORM = {
  title: 'New surgeon',
  message: 'You can add their details later.',
  label: 'Last name',
  autoCapitalize: 'words',
  schema: surgeonSchema.shape.lastName,
};
const PROCEDURE_FORM = {
  title: 'New card',
  message: 'You can write the card later.',
  label: 'Title',
  schema: procedureSchema.shape.title,
};

/**
 * Creates a surgeon or a card from its name alone, without leaving the current form. Each function
 * resolves to the new id, or to undefined if the user cancels.
 */
export function useQuickAdd() {
  const store = useLocalStore();
  const { showDialog } = useDialog();

  async function addRecord({ title, ...formProps }, buildChanges) {
    const name = await showDialog({
      title,
      renderContent: (closeDialog) => <QuickAddForm {...formProps} onSubmit={closeDialog} />,
    });
    if (!name) return undefined;
    const recordId = createRecordId();
    store.commitChanges(buildChanges(recordId, name));
    return recordId;
  }

  return {
    addSurgeon: () =>
      addRecord(SURGEON_FORM, (id, lastName) => buildCreateChanges('surgeons', id, { lastName })),
    addProcedure: (surgeonIds) =>
      addRecord(PROCEDURE_FORM, (id, title) =>
        buildCreateProcedureChanges(id, { title, surgeonIds }),
      ),
  };
}
