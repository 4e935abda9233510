import { useContext, useMemo } from 'react';

import { DialogBody } from './DialogBody';
import { ShowDialogContext } from './DialogProvider';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { RowGroup } from '../components/RowGroup';

function createDialogApi(showDialog) {
  return {
    /** Shows `renderContent(closeDialog)`, and resolves to the argument of `closeDialog`. */
    showDialog,

    /** Resolves to whether the user confirmed. */
    async confirmAction({ title, message, confirmLabel, cancelLabel = 'Cancel', tone }) {
      const renderContent = (closeDialog) => (
        <DialogBody message={message}>
          <Button label={confirmLabel} tone={tone} onPress={() => closeDialog(true)} />
          <Button label={cancelLabel} variant="tinted" onPress={() => closeDialog(false)} />
        </DialogBody>
      );
      return Boolean(await showDialog({ title, renderContent }));
    },

    showMessage({ title, message }) {
      const renderContent = (closeDialog) => (
        <DialogBody message={message}>
          <Button label="OK" onPress={closeDialog} />
        </DialogBody>
      );
      return showDialog({ title, renderContent });
    },

    /** Offers `actions`, each `{ label, description, icon, tone, onPress }`, and runs the chosen. */
    async showMenu({ title, message, actions }) {
      const renderContent = (closeDialog) => (
        <DialogBody message={message}>
          <RowGroup>
            {actions.map((action, actionIndex) => (
              <ListRow
                key={actionIndex}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                tone={action.tone}
                trailing={null}
                onPress={() => closeDialog(action)}
              />
            ))}
          </RowGroup>
        </DialogBody>
      );
      const chosenAction = await showDialog({ title, renderContent });
      await chosenAction?.onPress();
    },
  };
}

export function useDialog() {
  const showDialog = useContext(ShowDialogContext);
  return useMemo(() => createDialogApi(showDialog), [showDialog]);
}
