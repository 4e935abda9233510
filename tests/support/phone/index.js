export { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

export * from '../fixtures.mjs';
export * from './actions';
export * from './app';
export { fakeDevice, SAFE_AREA_INSETS } from './fakeDevice';
