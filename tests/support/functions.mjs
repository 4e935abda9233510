import { randomUUID } from 'node:crypto';

import { createAccount } from './accounts.mjs';
import { TEST_PORTS } from './backend.mjs';
import { getFunctionsUrl } from '../../dev/environment.mjs';

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

export function getFunctionUrl(name) {
  return `${getFunctionsUrl('127.0.0.1', TEST_PORTS)}/api-${name}`;
}

/** Calls a callable over HTTP. A refusal rejects with an error that carries its `details`. */
export async function callFunction(
  name,
  data = {},
  { idToken, clientAddress = randomUUID() } = {},
) {
  const headers = {
    'X-Forwarded-For': clientAddress,
    ...(idToken && { Authorization: `Bearer ${idToken}` }),
  };
  const { result, error } = await postJson(getFunctionUrl(name), { data }, headers);
  if (error) throw Object.assign(new Error(`${name} failed: ${error.message}`), error.details);
  return result;
}

export function callAuthApi(method, body) {
  return postJson(
    `http://127.0.0.1:${TEST_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo`,
    body,
  );
}

/** Returns a new account with an `idToken`, and a `callFunction` that sends it. */
export async function createCaller(records) {
  const account = await createAccount(records);
  const { token } = await account.issueSignInToken();
  const { idToken } = await callAuthApi('signInWithCustomToken', { token });
  return {
    ...account,
    idToken,
    callFunction: (name, data) => callFunction(name, data, { idToken }),
  };
}

/** Resolves to "ok" or the refusal reason for each of `calls`. */
export async function collectOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map((result) =>
    result.status === 'fulfilled' ? 'ok' : (result.reason.details ?? result.reason).reason,
  );
}
