import { flush } from '@sentry/react';

import { initializeErrorReporting, reportError } from './errorReporting';

// The phone's SDK needs its native module. The portal's runs in Node and takes the same options.
jest.mock('./sentrySdk', () => jest.requireActual('./sentrySdk.web'));

const sendRequest = jest.spyOn(global, 'fetch');

beforeEach(() => {
  sendRequest.mockReset();
  initializeErrorReporting('https://key@sentry.example.org/1');
});

test('an error is sent without the address in its message', async () => {
  sendRequest.mockResolvedValue(new Response());

  reportError(new Error('No account for sam@example.com'));
  await flush();

  expect(sendRequest.mock.lastCall[1].body).toContain('No account for [email]');
});

test('an unreachable Sentry causes no error', async () => {
  sendRequest.mockRejectedValue(new TypeError('fetch failed'));

  reportError(new Error('The first failure'));

  await expect(flush()).resolves.toBe(true);
});
