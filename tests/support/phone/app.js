import { act, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { Linking } from 'react-native';

import { fakeDevice } from './fakeDevice';
import { createEmulatorOptions } from '../../../dev/emulatorOptions';
import { App } from '../../../src/app/App';
import { COLLECTION_NAMES } from '../../../src/domain/collections';
import { createServices } from '../../../src/services/createServices';

export const { createAccount, createEmail, createOrganization, readSignInCode } =
  global.nodeHelpers;

let networkProxy;
let services = null;

// The SDK logs each lost connection, and these tests cut connections on purpose.
setLogLevel('silent');

beforeEach(async () => {
  networkProxy = await global.nodeHelpers.startNetworkProxy();
});

afterEach(async () => {
  await terminateApp();
  networkProxy.close();
  await global.nodeHelpers.removeTrackedListeners();
  await global.nodeHelpers.deleteCreatedRecords();
});

async function startServices() {
  services = createServices(createEmulatorOptions('127.0.0.1', networkProxy.ports));
  await services.start();
}

async function renderApp(path) {
  Linking.getInitialURL.mockResolvedValue(path ? `scrubfolio://${path}` : null);
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  Linking.getInitialURL.mockResolvedValue(null);
}

async function terminateApp() {
  if (!services) return;
  if (!screen.isDetached) screen.unmount();
  await services.stop();
  await deleteApp(getApp());
  services = null;
}

export function getLocalStore() {
  return services.sessionManager.state.getState().session.store;
}

/** Launches the app with whatever the device has stored, at the URL `path` if one is given. */
export async function launchApp(path) {
  await terminateApp();
  await startServices();
  await renderApp(path);
}

/**
 * Launches the app signed in to a new account that holds `records`, after its first sync. In `path`,
 * `:name` stands for the stored id of the fixture `name`. Returns the account.
 */
export async function launchSignedIn(records, path) {
  const account = await createAccount(records);
  await startServices();
  await services.auth.signIn(await account.issueSignInToken());
  await waitFor(() =>
    expect(Object.keys(getLocalStore().getState().cursors)).toHaveLength(COLLECTION_NAMES.length),
  );
  await renderApp(path && account.resolvePath(path));
  return account;
}

export function waitUntilSynced() {
  return waitFor(() => expect(getLocalStore().getState().mutations).toEqual([]));
}

function setNetwork(proxyMode, networkType) {
  networkProxy.setMode(proxyMode);
  fakeDevice.networkType = networkType;
  act(() => fakeDevice.events.emit('network'));
}

export const disconnectNetwork = () => setNetwork('offline', 'NONE');
export const connectNetwork = (networkType = 'WIFI') => setNetwork('online', networkType);
/** The device reports a connection, but no request gets a reply. */
export const stallNetwork = () => setNetwork('stalled', 'WIFI');

export function setAppState(appState) {
  act(() => fakeDevice.events.emit('appState', appState));
}
