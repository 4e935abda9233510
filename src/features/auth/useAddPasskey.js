import { createPasskey, PASSKEY_NAME } from '../../services/device/passkeys';
import { useServices, useSession } from '../../services/hooks';
import { PERSISTENT_PREFIX } from '../../services/store/storageLayout';
import { DialogBody } from '../../shared/dialogs/DialogBody';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useToast } from '../../shared/toasts/ToastProvider';
import { useTask } from '../records/useTask';
import { CodeStep } from './components/CodeStep';

export const PROMPT_DISMISSED_NAME = `${PERSISTENT_PREFIX}isPasskeyPromptDismissed`;

const FAILURE_MESSAGES = {
  'passkey-failed': 'This device may have a passkey for Scrubfolio already, or no screen lock.',
  'passkey-invalid': 'We couldn’t verify the passkey. Please try again.',
  'challenge-expired': 'That took too long. Please try again.',
};

export function useAddPasskey() {
  const { callFunction } = useServices();
  const { account, store } = useSession();
  const { showDialog } = useDialog();
  const showToast = useToast();
  const { isRunning, runTask } = useTask('Couldn’t add a passkey', FAILURE_MESSAGES);

  async function confirmIdentity() {
    await callFunction('sendSignInCode', { email: account.email });
    return showDialog({
      title: 'Confirm it’s you',
      renderContent: (closeDialog) => (
        <DialogBody>
          <CodeStep
            email={account.email}
            backLabel="Cancel"
            onBack={closeDialog}
            onSignedIn={() => closeDialog(true)}
          />
        </DialogBody>
      ),
    });
  }

  async function startRegistration() {
    try {
      return await callFunction('startPasskeyRegistration');
    } catch (error) {
      if (error.reason !== 'recent-sign-in-required') throw error;
      return (await confirmIdentity()) && callFunction('startPasskeyRegistration');
    }
  }

  async function registerPasskey() {
    const ceremony = await startRegistration();
    const credential = ceremony && (await createPasskey(ceremony.options));
    if (!credential) return;
    await callFunction('finishPasskeyRegistration', {
      challengeId: ceremony.challengeId,
      credential,
      name: PASSKEY_NAME,
    });
    store.setDeviceValue(PROMPT_DISMISSED_NAME, true);
    showToast({ message: 'Passkey added' });
  }

  return { isAdding: isRunning, addPasskey: () => runTask(registerPasskey) };
}
