// Asset paths and plugins are relative to the root project and matter only to native builds.
const { icon, plugins, android, web, ...rootConfig } = require('../app.config');

module.exports = {
  ...rootConfig,
  android: { package: android.package },
  web: { ...web, favicon: require.resolve('../assets/favicon.png') },
};
