const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';
const CAPACITY_MB = '512';

/** Raises AsyncStorage's capacity on Android from its default of 6 MB. */
module.exports = function withAsyncStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: CAPACITY_MB },
    ],
  }));
};
