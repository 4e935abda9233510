import KeyRound from 'lucide-react-native/icons/key-round';

import { emailSchema } from '../../../domain/schemas';
import { arePasskeysSupported, getPasskey } from '../../../services/device/passkeys';
import { useServices } from '../../../services/hooks';
import { Button } from '../../../shared/components/Button';
import { FieldError } from '../../../shared/components/FieldError';
import { useSignInRequest } from '../useSignInRequest';

/** Signs in with any passkey or, if `typedEmail` is not blank, only with one of that address. */
export function PasskeySignInButton({ typedEmail }) {
  const { auth, callFunction } = useServices();
  const { isPending, errorMessage, setErrorMessage, runRequest } = useSignInRequest();

  function signInWithPasskey() {
    if (!arePasskeysSupported()) {
      return setErrorMessage('Passkeys aren’t available here. Use an e-mailed code.');
    }
    const { data: email, error } = emailSchema.safeParse(typedEmail);
    if (error && typedEmail.trim() !== '') return setErrorMessage(error.issues[0].message);

    return runRequest(async () => {
      const { challengeId, options } = await callFunction('startPasskeySignIn');
      const credential = await getPasskey(options);
      if (!credential) return;
      const reply = await callFunction('finishPasskeySignIn', { challengeId, credential, email });
      await auth.signIn({ ...reply, hasPasskey: true });
    });
  }

  return (
    <>
      <Button
        label="Sign in with a passkey"
        icon={KeyRound}
        variant="tinted"
        isLoading={isPending}
        onPress={signInWithPasskey}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
