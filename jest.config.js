const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@rn-primitives",
  "@shopify/flash-list",
  "nativewind",
  "standard-navigation",
];

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/tests"],
    testMatch: testDirectories.map((name) => `<rootDir>/tests/${name}/**/*.test.{ts,tsx}`),
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^~/(.*)$": "<rootDir>/$1" },
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.tsx"],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Logic is the same on both platforms, so only the screen tests run twice.
  projects: [createProject("ios", ["lib", "screens"]), createProject("android", ["screens"])],
};
