const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";
// Each draft and queued form holds a copy of its fields, and Android's default is 6 MB.
const SIZE_MEGABYTES = 200;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(SIZE_MEGABYTES) },
    ];
    return gradleConfig;
  });
};
