import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';

import { buildLinkChanges } from '../../domain/links';
import { selectSortedProcedures } from '../../domain/selectors';
import { formatShortSurgeonName } from '../../domain/surgeonName';
import { useLocalStore } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useCloneProcedure } from '../procedures/useCloneProcedure';
import { buildProcedureOption } from '../records/recordOptions';
import { useOptionPicker } from '../records/useOptionPicker';

/** Returns a function that offers the ways to give `surgeon` a card. */
export function useLinkProcedureMenu(surgeon) {
  const store = useLocalStore();
  const navigation = useNavigation();
  const dialog = useDialog();
  const pickOption = useOptionPicker();
  const cloneProcedure = useCloneProcedure();

  function listUnlinkedOptions() {
    const { procedures, surgeons } = store.getState().records;
    return selectSortedProcedures(procedures)
      .filter((procedure) => !surgeon.procedureIds.includes(procedure.id))
      .map((procedure) => buildProcedureOption(procedure, surgeons));
  }

  function createCard() {
    navigation.navigate('ProcedureEdit', { surgeonId: surgeon.id });
  }

  async function copyCard() {
    const option = await pickOption({ title: 'Copy a card', options: listUnlinkedOptions() });
    if (option) await cloneProcedure(option.id, { title: option.title, surgeonIds: [surgeon.id] });
  }

  async function linkCard() {
    const option = await pickOption({ title: 'Link a card', options: listUnlinkedOptions() });
    if (option) store.commitChanges(buildLinkChanges(surgeon.id, option.id));
  }

  return function showLinkProcedureMenu() {
    if (listUnlinkedOptions().length === 0) return createCard();
    const name = formatShortSurgeonName(surgeon);
    return dialog.showMenu({
      title: 'Link procedure',
      actions: [
        {
          label: 'New card',
          description: 'Start from a blank card.',
          icon: Plus,
          onPress: createCard,
        },
        {
          label: 'Copy of another card',
          description: `Edits apply only to ${name}.`,
          icon: Copy,
          onPress: copyCard,
        },
        {
          label: 'Existing card',
          description: 'Edits apply to every surgeon on it.',
          icon: Link,
          onPress: linkCard,
        },
      ],
    });
  };
}
