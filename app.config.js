const { version } = require('./package.json');

const portalUrl = process.env.PORTAL_URL;
const applicationId = process.env.APPLICATION_ID || 'app.scrubfolio';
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
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    associatedDomains: portalUrl ? [`webcredentials:${new URL(portalUrl).hostname}`] : undefined,
  },
  android: {
    package: applicationId,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFFFFF' },
    // A backup restored on another phone would carry calendar event ids that mean other events there.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The camera needs WRITE_EXTERNAL_STORAGE before Android 10, so that one stays.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/favicon.png', themeColor: BRAND_COLOR },
  plugins: [
    './plugins/withAsyncStorageCapacity',
    './plugins/withoutPushEntitlement',
    '@sentry/react-native',
    // iOS 27 refuses to launch an app that lacks the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-mail-composer',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Scrubfolio adds the cases you choose to your calendar and keeps them up to date.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Scrubfolio uses the camera to photograph your back table and Mayo stand.',
        photosPermission: 'Scrubfolio adds the setup photos you choose to a procedure card.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};
