const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

module.exports = withoutPushEntitlement;
