import { useServices } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useToast } from '../../shared/toasts/ToastProvider';
import { useTask } from '../records/useTask';

export const REFUSAL_MESSAGES = {
  'seat-limit-reached': 'Seat limit reached',
  'already-a-member': 'Already a member',
  'already-in-an-organization': 'Leave your current organization first.',
  'invitation-not-found': 'This invitation has expired or was withdrawn.',
  'not-an-administrator': 'You’re no longer the administrator.',
  'mail-failed': 'The seat is held, but the e-mail couldn’t be sent.',
  'rate-limited': 'This address was invited too often today.',
};

/** Returns `runAction({ name, input, confirmation, successMessage })`, which calls that function. */
export function useMembershipAction(onFinished) {
  const { callFunction } = useServices();
  const dialog = useDialog();
  const showToast = useToast();
  const { runTask } = useTask('That didn’t work', REFUSAL_MESSAGES);

  return ({ name, input, confirmation, successMessage }) =>
    runTask(async () => {
      if (confirmation && !(await dialog.confirmAction({ ...confirmation, tone: 'danger' }))) {
        return;
      }
      await callFunction(name, input).finally(onFinished);
      showToast({ message: successMessage });
    });
}
