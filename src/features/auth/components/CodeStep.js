import clamp from 'lodash/clamp';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { useServices } from '../../../services/hooks';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { TextField } from '../../../shared/components/TextField';
import { WrappingRow } from '../../../shared/components/WrappingRow';
import { useNow } from '../../../shared/hooks/useNow';
import { useSignInRequest } from '../useSignInRequest';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

function ResendButton({ sentAt, onPress }) {
  const elapsedSeconds = Math.floor((useNow(1000) - sentAt) / 1000);
  const remainingSeconds = clamp(RESEND_DELAY_SECONDS - elapsedSeconds, 0, RESEND_DELAY_SECONDS);
  const label = remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend code';
  return (
    <Button variant="text" label={label} isDisabled={remainingSeconds > 0} onPress={onPress} />
  );
}

export function CodeStep({ email, backLabel = 'Change address', onBack, onSignedIn }) {
  const { auth, callFunction } = useServices();
  const { isPending, errorMessage, setErrorMessage, runRequest } = useSignInRequest();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  function verifyCode(digits) {
    if (digits.length !== CODE_LENGTH) {
      return setErrorMessage('Enter the 6 digits from the e-mail.');
    }
    return runRequest(async () => {
      await auth.signIn(await callFunction('verifySignInCode', { email, code: digits }));
      onSignedIn?.();
    });
  }

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '');
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verifyCode(digits);
  }

  function resendCode() {
    return runRequest(async () => {
      await callFunction('sendSignInCode', { email });
      setCode('');
      setSentAt(Date.now());
    });
  }

  return (
    <>
      <AppText color="textSecondary">
        We sent a code to <AppText variant="rowTitle">{email}</AppText>. It works for 10 minutes.
      </AppText>
      <TextField
        label="6-digit code"
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        value={code}
        error={errorMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={() => verifyCode(code)}
        inputStyle={styles.codeInput}
      />
      <Button label="Sign in" isLoading={isPending} onPress={() => verifyCode(code)} />
      <WrappingRow style={styles.links}>
        <Button variant="text" label={backLabel} onPress={onBack} />
        <ResendButton sentAt={sentAt} onPress={resendCode} />
      </WrappingRow>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontSize: 26, fontWeight: '700', letterSpacing: 10, textAlign: 'center' },
  links: { justifyContent: 'space-between' },
});
