import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';

import { usePickSurgeon } from './usePickSurgeon';
import { useProcedureActions } from './useProcedureActions';
import { useUnlink } from './useUnlink';
import { buildLinkChanges } from '../../domain/links';
import { useLocalStore } from '../../services/hooks';
import { useMenuAction } from '../../shared/dialogs/useMenuAction';
import { useIsWideLayout } from '../../shared/hooks/useIsWideLayout';
import { useHistoryAction } from '../history/useHistoryAction';
import { buildSurgeonOption } from '../records/recordOptions';
import { useOptionPicker } from '../records/useOptionPicker';
import { usePrintActions } from '../sharing/usePrintActions';

/** Returns the header actions of an open card, which is linked to `surgeons`. */
export function useCardHeaderActions(procedure, surgeons) {
  const store = useLocalStore();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const historyAction = useHistoryAction('procedures', procedure.id);
  const pickOption = useOptionPicker();
  const pickSurgeon = usePickSurgeon();
  const removeLink = useUnlink();
  const printActions = usePrintActions(procedure, surgeons);
  const rowActions = useProcedureActions(procedure);

  function editDetails() {
    navigation.navigate('ProcedureEdit', { procedureId: procedure.id });
  }

  async function linkSurgeon() {
    const surgeonId = await pickSurgeon(procedure.surgeonIds);
    if (surgeonId) store.commitChanges(buildLinkChanges(surgeonId, procedure.id));
  }

  async function unlinkSurgeon() {
    const option = await pickOption({
      title: 'Unlink a surgeon',
      options: surgeons.map(buildSurgeonOption),
    });
    if (option) removeLink(option.id, procedure.id);
  }

  const actions = [
    { label: 'Edit title and code', icon: Pencil, onPress: editDetails },
    { label: 'Link to surgeon', icon: Link, onPress: linkSurgeon },
    ...(surgeons.length > 0
      ? [{ label: 'Unlink a surgeon', icon: Unlink, onPress: unlinkSurgeon }]
      : []),
    ...(isWideLayout ? [] : printActions),
    ...rowActions,
  ];
  const menuAction = useMenuAction(procedure.title, actions);
  return [...(isWideLayout ? printActions : []), historyAction, menuAction];
}
