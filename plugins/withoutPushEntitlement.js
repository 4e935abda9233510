const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the push entitlement that expo-notifications adds. List it before that plugin. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (plistConfig) => {
    const { 'aps-environment': _environment, ...modResults } = plistConfig.modResults;
    return { ...plistConfig, modResults };
  });
};
