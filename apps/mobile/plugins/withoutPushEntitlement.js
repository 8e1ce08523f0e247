const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes `aps-environment`, which expo-notifications adds. The app presents only local
 * notifications, and signing with that entitlement needs the Push Notifications capability.
 *
 * Mods run in reverse order, so list this plugin before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
