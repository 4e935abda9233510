import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { emailSchema } from '../../../domain/schemas';
import { useDeviceValue, useLocalStore, useServices } from '../../../services/hooks';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { TextField } from '../../../shared/components/TextField';
import { spacing } from '../../../shared/theme';
import { splitAddresses } from '../splitAddresses';
import { REFUSAL_MESSAGES } from '../useMembershipAction';

/** The device value that keeps the list when the user leaves the screen. */
const TYPED_ADDRESSES_NAME = 'typedInvitationAddresses';

export function InviteForm({ onInvited }) {
  const { callFunction } = useServices();
  const store = useLocalStore();
  const text = useDeviceValue(TYPED_ADDRESSES_NAME) ?? '';
  const setText = (newText) => store.setDeviceValue(TYPED_ADDRESSES_NAME, newText || null);
  const [results, setResults] = useState([]);
  const [isSending, setIsSending] = useState(false);

  /** Resolves to the reason why `email` was not invited, or null. */
  async function inviteAddress(email) {
    if (!emailSchema.safeParse(email).success) return 'Not an e-mail address';
    return callFunction('inviteMember', { email }).then(
      () => null,
      (error) => REFUSAL_MESSAGES[error.reason] ?? 'We couldn’t reach Scrubfolio.',
    );
  }

  async function sendInvitations() {
    setIsSending(true);
    const newResults = [];
    for (const email of splitAddresses(text)) {
      newResults.push({ email, failure: await inviteAddress(email) });
      setResults([...newResults]);
    }
    setText(
      newResults
        .filter(({ failure }) => failure)
        .map(({ email }) => email)
        .join('\n'),
    );
    await onInvited();
    setIsSending(false);
  }

  return (
    <Card style={styles.card}>
      <TextField
        label="Invite by e-mail"
        placeholder="Paste one or more addresses"
        multiline
        autoCapitalize="none"
        readOnly={isSending}
        value={text}
        onChangeText={setText}
        inputStyle={styles.input}
      />
      <Button
        label="Send invitations"
        icon={Send}
        tone="admin"
        isDisabled={text.trim() === ''}
        isLoading={isSending}
        onPress={sendInvitations}
      />
      {results.map(({ email, failure }) => (
        <Notice
          key={email}
          icon={failure ? CircleAlert : Check}
          tone={failure ? 'danger' : 'success'}
          title={`${email}:`}
          message={failure ?? 'Invited'}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  input: { minHeight: 76 },
});
