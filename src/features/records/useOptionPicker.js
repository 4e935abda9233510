import { OptionList } from './components/OptionList';
import { useDialog } from '../../shared/dialogs/useDialog';

/** Returns `pickOption({ title, options, selectedId })`, which resolves to undefined if cancelled. */
export function useOptionPicker() {
  const { showDialog } = useDialog();
  return ({ title, ...props }) =>
    showDialog({
      title,
      renderContent: (closeDialog) => <OptionList onSelect={closeDialog} {...props} />,
    });
}
