import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { addDeviceListener, fakeDevice, resetFakeDevice } from './fakeDevice';
import { XmlHttpRequest } from './XmlHttpRequest';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: jest.requireActual('./fakeDevice').SAFE_AREA_INSETS,
  },
}));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./FakeModal'));

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  jest.requireActual('./fakeAndroidPicker').createAndroidPicker('dateSetAction'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  jest.requireActual('./fakeAndroidPicker').createAndroidPicker('timeSetAction'),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../../app.config') }));

// FlashList renders nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

Object.assign(global, global.nodeHelpers.fetchGlobals, { XMLHttpRequest: XmlHttpRequest });
// WebChannel's closing beacon is dropped, so that removeTrackedListeners can still use the session.
global.navigator = { ...global.navigator, sendBeacon: () => true };
AppState.addEventListener = (_eventName, listener) => addDeviceListener('appState', listener);
const storeEntries = AsyncStorage.multiSet.getMockImplementation();
AsyncStorage.multiSet.mockImplementation(async (entries) => {
  if (entries.some(([key]) => fakeDevice.failingKeyPattern?.test(key))) {
    throw new Error('database or disk is full');
  }
  return storeEntries(entries);
});

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // Storage and the emulators update the screen at times that no act() call can enclose.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  resetFakeDevice();
  await AsyncStorage.clear();
});
