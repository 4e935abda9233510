import KeyRound from 'lucide-react-native/icons/key-round';

import { arePasskeysSupported } from '../../../services/device/passkeys';
import { useDeviceValue, useSession } from '../../../services/hooks';
import { Notice } from '../../../shared/components/Notice';
import { PROMPT_DISMISSED_NAME, useAddPasskey } from '../useAddPasskey';

/** Offers a passkey until the user adds one or declines, once per device. */
export function PasskeyPrompt({ style }) {
  const { account, store } = useSession();
  const isDismissed = useDeviceValue(PROMPT_DISMISSED_NAME);
  const { isAdding, addPasskey } = useAddPasskey();
  if (isDismissed || account.hasPasskey || !arePasskeysSupported()) return null;

  return (
    <Notice
      tone="accent"
      icon={KeyRound}
      message="Skip the e-mailed code next time."
      actions={[
        { label: 'Add a passkey', isLoading: isAdding, onPress: addPasskey },
        { label: 'No thanks', onPress: () => store.setDeviceValue(PROMPT_DISMISSED_NAME, true) },
      ]}
      style={style}
    />
  );
}
