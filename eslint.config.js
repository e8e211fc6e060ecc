const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

// Each layer may import only from the layers after it.
const LAYERS = ["dev", "app", "components", "services", "providers", "lib"];

const WHOLE_LIBRARY_IMPORTS = ["date-fns", "date-fns/locale", "@expo/vector-icons"].map((name) => ({
  name,
  message: "Metro bundles everything in this index. Import the module's own path.",
}));

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  files: [`${layer}/**`],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        paths: WHOLE_LIBRARY_IMPORTS,
        patterns: LAYERS.slice(0, index + 1).map((upperLayer) => `~/${upperLayer}/*`),
      },
    ],
    "no-console": "error",
  },
}));

module.exports = defineConfig([
  { ignores: ["lib/api/generated", "server", "**/dist", ".cache", "**/.expo"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
      // TypeScript checks these, and they parse every imported package again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
    settings: { "import/internal-regex": "^~/" },
  },
  {
    // Hooks in services/ take their types from the generated client.
    files: ["{app,components,dev,lib,providers}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  ...layerRules,
]);
