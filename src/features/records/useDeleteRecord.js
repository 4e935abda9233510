import { NavigationContainerRefContext } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { useContext } from 'react';

import { RECORD_TYPES } from './recordTypes';
import { useRestoreRecord } from './useRestoreRecord';
import { buildDeleteChanges } from '../../domain/deletion';
import { useLocalStore } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useToast } from '../../shared/toasts/ToastProvider';

/**
 * Returns `deleteRecord(recordId, { title, message })`. It asks for confirmation, closes the
 * record's screen if that is open, and offers Undo.
 */
export function useDeleteRecord(collection) {
  const store = useLocalStore();
  const dialog = useDialog();
  const showToast = useToast();
  const restoreRecord = useRestoreRecord(collection);
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { noun, routeName, idParam } = RECORD_TYPES[collection];

  return async function deleteRecord(recordId, { title, message }) {
    const isConfirmed = await dialog.confirmAction({
      title,
      message,
      confirmLabel: `Delete ${noun}`,
      tone: 'danger',
    });
    if (!isConfirmed) return;

    const { name, params } = rootNavigation.getCurrentRoute();
    if (name === routeName && params[idParam] === recordId) rootNavigation.goBack();
    store.commitChanges(buildDeleteChanges(collection, store.getRecord(collection, recordId)));
    showToast({
      message: `${upperFirst(noun)} deleted`,
      action: { label: 'Undo', onPress: () => restoreRecord(recordId) },
    });
  };
}
