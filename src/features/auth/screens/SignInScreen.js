import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../services/hooks';
import { Notice } from '../../../shared/components/Notice';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { SignInLayout } from '../components/SignInLayout';

export function SignInScreen() {
  const account = useStore(useServices().auth.state, (state) => state.account);
  const [email, setEmail] = useState(account?.isExpired ? account.email : '');
  const [codeRecipient, setCodeRecipient] = useState(null);

  if (codeRecipient) {
    return (
      <SignInLayout>
        <CodeStep email={codeRecipient} onBack={() => setCodeRecipient(null)} />
      </SignInLayout>
    );
  }

  return (
    <SignInLayout>
      {account?.isExpired && (
        <Notice
          title="Your sign-in has expired."
          message="Your edits are safe on this device and will sync when you sign in again."
        />
      )}
      <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={setCodeRecipient} />
    </SignInLayout>
  );
}
