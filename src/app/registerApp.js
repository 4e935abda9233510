import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { createServices } from '../services/createServices';
import { initializeErrorReporting, reportError } from '../services/errorReporting';

/**
 * Starts Scrubfolio. `options` has `firebaseConfig` and `functionsUrl`, and optionally `sentryDsn`
 * and `connectEmulators({ auth, firestore })`.
 */
export function registerApp(options) {
  initializeErrorReporting(options.sentryDsn);
  preventAutoHideAsync().catch(reportError);
  const services = createServices(options);
  services.start();
  registerRootComponent(() => <App services={services} />);
}
