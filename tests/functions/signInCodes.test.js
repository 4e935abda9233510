import { randomUUID } from 'node:crypto';

import times from 'lodash/times';

import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { getSignInCodeReference } from '../../functions/src/auth/signInCodes';
import { verifySignInCode } from '../../functions/src/auth/verifySignInCode';
import { hashKey } from '../../functions/src/hashKey';
import { createAccount, createEmail } from '../support/accounts.mjs';
import { callAuthApi, callFunction, collectOutcomes } from '../support/functions.mjs';
import { readSignInCode } from '../support/inbox.mjs';

const { auth, firestore } = getAdminClient();
let email;

beforeEach(() => {
  email = createEmail();
});

async function sendCode() {
  await callFunction('sendSignInCode', { email });
  return readSignInCode(email);
}

const verifyCode = (code) => callFunction('verifySignInCode', { email, code });

async function signInAndGetUid() {
  const { token } = await verifyCode(await sendCode());
  const { idToken } = await callAuthApi('signInWithCustomToken', { token });
  return (await auth.verifyIdToken(idToken)).uid;
}

async function submitWrongCodes(code, attemptCount) {
  const wrongCode = code === '000000' ? '111111' : '000000';
  for (let index = 0; index < attemptCount; index += 1) {
    await collectOutcomes([verifyCode(wrongCode)]);
  }
}

test('the first code creates a member account', async () => {
  const uid = await signInAndGetUid();

  expect((await firestore.doc(`users/${uid}`).get()).data()).toMatchObject({
    email,
    role: 'member',
    orgId: null,
  });
});

test('a later code signs in to the same account', async () => {
  expect(await signInAndGetUid()).toBe(await signInAndGetUid());
});

test('an Auth user that claimed the address without a code does not get the account', async () => {
  const { localId } = await callAuthApi('signUp', { email, password: 'unverified-claim' });

  expect(await signInAndGetUid()).not.toBe(localId);
});

test('addresses are trimmed and case-insensitive', async () => {
  await callFunction('sendSignInCode', { email: ` ${email.toUpperCase()} ` });

  await expect(verifyCode(await readSignInCode(email))).resolves.toMatchObject({ email });
});

test('known and unknown addresses get the same reply', async () => {
  const knownAccount = await createAccount();

  expect(await callFunction('sendSignInCode', { email: knownAccount.email })).toEqual(
    await callFunction('sendSignInCode', { email }),
  );
});

test.each(['not an address', 'a@example.com\nBcc: b@example.com', ''])(
  'refuses the address %j',
  async (address) => {
    await expect(callFunction('sendSignInCode', { email: address })).rejects.toMatchObject({
      reason: 'invalid-input',
    });
  },
);

test('only a salted hash of the code is stored', async () => {
  const code = await sendCode();

  const storedCode = (await getSignInCodeReference(firestore, email).get()).data();

  expect(Object.keys(storedCode).sort()).toEqual(['attemptCount', 'codeHash', 'expiresAt', 'salt']);
  expect(storedCode.codeHash.includes(code)).toBe(false);
});

test('a code is valid for 10 minutes', async () => {
  await sendCode();

  const snapshot = await getSignInCodeReference(firestore, email).get();

  expect((snapshot.get('expiresAt').seconds - snapshot.updateTime.seconds) / 60).toBeCloseTo(10, 0);
});

test('an expired code is refused', async () => {
  const code = await sendCode();
  await getSignInCodeReference(firestore, email).update({ expiresAt: new Date() });

  await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'code-expired' });
});

test('only one of several concurrent requests can use a code', async () => {
  const code = await sendCode();

  // The handler is called directly, because the emulator runs requests one at a time.
  const outcomes = await collectOutcomes(
    times(3, () => verifySignInCode(getAdminClient(), { input: { email, code } })),
  );

  expect(outcomes.sort()).toEqual(['code-expired', 'code-expired', 'ok']);
});

test('the fifth attempt can succeed', async () => {
  const code = await sendCode();
  await submitWrongCodes(code, 4);

  await expect(verifyCode(code)).resolves.toHaveProperty('token');
});

test('the sixth attempt is refused even with the right code', async () => {
  const code = await sendCode();
  await submitWrongCodes(code, 5);

  await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'too-many-attempts' });
});

test('15 failures across codes lock the address', async () => {
  await submitWrongCodes(await sendCode(), 5);
  await submitWrongCodes(await sendCode(), 5);
  await submitWrongCodes(await sendCode(), 5);

  await expect(verifyCode(await sendCode())).rejects.toMatchObject({ reason: 'rate-limited' });
});

test('a sixth code for one address is refused', async () => {
  for (let index = 0; index < 5; index += 1) await sendCode();

  await expect(sendCode()).rejects.toMatchObject({ reason: 'rate-limited' });
});

test('a client at its limit cannot escape it with a forged forwarding header', async () => {
  const clientAddress = randomUUID();
  await callFunction('sendSignInCode', { email }, { clientAddress });
  await firestore
    .doc(`rateLimits/${hashKey(`sendsPerClient:${clientAddress}`)}`)
    .update({ count: 100 });

  const call = callFunction(
    'sendSignInCode',
    { email: createEmail() },
    { clientAddress: `forged, ${clientAddress}` },
  );

  await expect(call).rejects.toMatchObject({ reason: 'rate-limited' });
});
