import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { buildConfirmationChanges } from '../../domain/procedures';
import { formatCount } from '../../domain/text';
import { useLocalStore } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';

/** Returns the checklist's Reset and Finish actions, and `openCard`, which leaves it for the card. */
export function useChecklistActions(procedure, { checklist, progress }) {
  const navigation = useNavigation();
  const store = useLocalStore();
  const dialog = useDialog();

  function openCard() {
    const isCardBelow = navigation.getState().routes.at(-2).name === 'ProcedureCard';
    if (isCardBelow) navigation.goBack();
    else navigation.replace('ProcedureCard', { procedureId: procedure.id });
  }

  function confirmCard() {
    store.commitChanges(buildConfirmationChanges(procedure));
    navigation.goBack();
  }

  async function resetChecks() {
    const message = 'Only this case’s checks are cleared. The card doesn’t change.';
    if (
      await dialog.confirmAction({ title: 'Start over?', message, confirmLabel: 'Clear checks' })
    ) {
      checklist.resetChecks();
    }
  }

  function finishSetup() {
    const uncheckedCount = progress.maximum - progress.value;
    const createAnswer = (label, icon, leaveScreen) => ({
      label,
      icon,
      onPress() {
        checklist.markFinished();
        leaveScreen();
      },
    });
    return dialog.showMenu({
      title: 'Is this card still right?',
      message:
        uncheckedCount > 0 &&
        `${formatCount(uncheckedCount, 'line is', 'lines are')} still unchecked.`,
      actions: [
        createAnswer('Yes, it’s still right', Check, confirmCard),
        createAnswer('No, update the card', Pencil, openCard),
        createAnswer('Not sure yet', ArrowRight, navigation.goBack),
      ],
    });
  }

  return {
    openCard,
    footerActions: [
      { label: 'Reset', icon: RotateCcw, isDisabled: progress.value === 0, onPress: resetChecks },
      { label: 'Finish setup', icon: Check, onPress: finishSetup },
    ],
  };
}
