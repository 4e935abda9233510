import { listExpectedOrigins } from './ceremony.js';

test('accepts the portal’s origin and each Android certificate’s', () => {
  const settings = {
    portalUrl: 'https://cards.example.org/',
    androidFingerprints: [' FB:FF:FE:00'],
  };

  expect(listExpectedOrigins(settings)).toEqual([
    'https://cards.example.org',
    'android:apk-key-hash:-__-AA',
  ]);
});
