const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

function removeKeys(keys) {
  return (config) => {
    for (const key of keys) delete config.modResults[key];
    return config;
  };
}

/**
 * Removes remote notifications and Live Activities, which expo-notifications and expo-widgets always declare.
 * It must precede them in `plugins`, because Expo applies the modifications in reverse order.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushCapabilities(config) {
  return withInfoPlist(
    withEntitlementsPlist(config, removeKeys(['aps-environment'])),
    removeKeys(['NSSupportsLiveActivities', 'NSSupportsLiveActivitiesFrequentUpdates']),
  );
};
