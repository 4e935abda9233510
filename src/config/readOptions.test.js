import { readOptions } from './readOptions';

test('names each missing variable', () => {
  const variables = { EXPO_PUBLIC_FIREBASE_API_KEY: 'key', EXPO_PUBLIC_FUNCTIONS_URL: undefined };

  expect(() => readOptions(variables)).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FUNCTIONS_URL',
  );
});
