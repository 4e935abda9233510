const { version } = require('./package.json');

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.scrubfolio';
const BRAND_COLOR = '#2A276E';

module.exports = {
  name: 'Scrubfolio',
  slug: 'scrubfolio',
  description: 'Every surgeon’s preferences, ready before you scrub in.',
  scheme: 'scrubfolio',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFFFFF' },
  },
  web: { favicon: './assets/favicon.png', themeColor: BRAND_COLOR },
  plugins: [
    './plugins/withAsyncStorageCapacity',
    '@sentry/react-native',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
  ],
};
