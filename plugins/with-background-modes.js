const { withInfoPlist } = require("expo/config-plugins");

/**
 * Removes the `fetch` mode that expo-task-manager adds: expo-background-task uses `processing`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackgroundModes(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { UIBackgroundModes: modes = [] } = plistConfig.modResults;
    plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return plistConfig;
  });
};
