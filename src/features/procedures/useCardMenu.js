import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';

import { usePickSurgeon } from './usePickSurgeon';
import { useProcedureActions } from './useProcedureActions';
import { useUnlink } from './useUnlink';
import { buildLinkChanges } from '../../domain/links';
import { useLocalStore } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { buildSurgeonOption } from '../records/recordOptions';
import { useOptionPicker } from '../records/useOptionPicker';
import { usePrintActions } from '../sharing/usePrintActions';

/** Returns a function that shows the menu of an open card, which is linked to `surgeons`. */
export function useCardMenu(procedure, surgeons) {
  const store = useLocalStore();
  const navigation = useNavigation();
  const dialog = useDialog();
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
    ...printActions,
    ...rowActions,
  ];
  return () => dialog.showMenu({ title: procedure.title, actions });
}
