const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the APNs entitlement. Fillway posts only local notifications. */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
