export { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

export * from '../fixtures.mjs';
export * from './actions';
export * from './app';
export { fakeDevice } from './fakeDevice';
