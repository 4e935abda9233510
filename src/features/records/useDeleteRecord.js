import { NavigationContainerRefContext } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { useContext } from 'react';

import { RECORD_TYPES } from './recordTypes';
import { buildDeleteChanges, buildRestoreChanges } from '../../domain/deletion';
import { useLocalStore } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useToast } from '../../shared/toasts/ToastProvider';

/**
 * Returns `deleteRecord(recordId, { title, message })`. It asks for confirmation, closes the
 * record's screen if that is open, offers Undo, and resolves to whether the record was deleted.
 */
export function useDeleteRecord(collection) {
  const store = useLocalStore();
  const dialog = useDialog();
  const showToast = useToast();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { noun, routeName, idParam } = RECORD_TYPES[collection];

  function restoreRecord(recordId) {
    store.commitChanges(buildRestoreChanges(collection, store.getRecord(collection, recordId)));
  }

  return async function deleteRecord(recordId, { title, message }) {
    const isConfirmed = await dialog.confirmAction({
      title,
      message,
      confirmLabel: `Delete ${noun}`,
      tone: 'danger',
    });
    if (!isConfirmed) return false;

    const { name, params } = rootNavigation.getCurrentRoute();
    if (name === routeName && params[idParam] === recordId) rootNavigation.goBack();
    store.commitChanges(buildDeleteChanges(collection, store.getRecord(collection, recordId)));
    showToast({
      message: `${upperFirst(noun)} deleted`,
      action: { label: 'Undo', onPress: () => restoreRecord(recordId) },
    });
    return true;
  };
}
