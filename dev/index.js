import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createEmulatorOptions } from './emulatorOptions';
import { getPorts } from './environment.mjs';
import { PhonePreviews } from './PhonePreviews';
import { registerApp } from '../src/app/registerApp';

// The emulators run on the machine that serves this bundle.
const appHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig.hostUri;
const [hostname, appPort] = appHost.split(':');

if (Platform.OS === 'web' && window.location.pathname === '/previews') {
  registerRootComponent(PhonePreviews);
} else {
  registerApp(createEmulatorOptions(hostname, getPorts(Number(appPort))));
}
