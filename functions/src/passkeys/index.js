import { z } from 'zod';

import { emailSchema } from '../schemas.js';
import { finishPasskeySignIn, startPasskeySignIn } from './authentication.js';
import { listPasskeys, removePasskey } from './passkeyStore.js';
import { finishPasskeyRegistration, startPasskeyRegistration } from './registration.js';

const ceremonySchema = z.object({
  challengeId: z.string().regex(/^\w{1,64}$/),
  // @simplewebauthn/server validates the rest of the credential.
  credential: z.looseObject({ id: z.string().max(2048) }),
});

export function createPasskeyFunctions({ defineCallable, definePublicCallable }) {
  return {
    startPasskeyRegistration: defineCallable(z.object({}), startPasskeyRegistration),
    finishPasskeyRegistration: defineCallable(
      ceremonySchema.extend({ name: z.string().min(1).max(60) }),
      finishPasskeyRegistration,
    ),
    startPasskeySignIn: definePublicCallable(z.object({}), startPasskeySignIn),
    finishPasskeySignIn: definePublicCallable(
      ceremonySchema.extend({ email: emailSchema.nullish() }),
      finishPasskeySignIn,
    ),
    listPasskeys: defineCallable(z.object({}), listPasskeys),
    removePasskey: defineCallable(z.object({ credentialId: z.string().max(2048) }), removePasskey),
  };
}
