const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const path = require("node:path");

const UNWATCHED_DIRECTORIES = /[\\/](\.venv|\.mypy_cache|__pycache__)[\\/]/;

/** Returns the Metro configuration of an Expo root inside this repository. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, UNWATCHED_DIRECTORIES].flat();
  // NativeWind's default rem is 14 on phones and 16 on the web.
  return withNativeWind(config, { input: path.join(__dirname, "global.css"), inlineRem: 16 });
}

module.exports = { createMetroConfig };
