import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet } from 'react-native';

import { emailSchema } from '../../../domain/schemas';
import { useServices } from '../../../services/hooks';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { TextField } from '../../../shared/components/TextField';
import { useSignInRequest } from '../useSignInRequest';
import { PasskeySignInButton } from './PasskeySignInButton';

export function EmailStep({ email, onChangeEmail, onCodeSent }) {
  const { callFunction } = useServices();
  const { isPending, errorMessage, setErrorMessage, runRequest } = useSignInRequest();

  function sendCode() {
    const result = emailSchema.safeParse(email);
    if (!result.success) return setErrorMessage(result.error.issues[0].message);
    return runRequest(async () => {
      await callFunction('sendSignInCode', { email: result.data });
      onCodeSent(result.data);
    });
  }

  return (
    <>
      <TextField
        label="E-mail address"
        placeholder="you@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        returnKeyType="send"
        value={email}
        error={errorMessage}
        onChangeText={onChangeEmail}
        onSubmitEditing={sendCode}
      />
      <Button label="E-mail me a code" icon={Mail} isLoading={isPending} onPress={sendCode} />
      <AppText variant="secondary" color="textSecondary" style={styles.hint}>
        or
      </AppText>
      <PasskeySignInButton typedEmail={email} />
      <AppText variant="secondary" color="textSecondary" style={styles.hint}>
        New here? Your first code creates your account.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
