const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Each layer may import only the layers after it.
const LAYERS = ["screens", "components", "state", "services", "database", "domain"].map((name) => `./src/${name}`);
const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) }));

const DEVICE_MODULES = [
  "expo-sqlite",
  "expo-file-system",
  "expo-mail-composer",
  "expo-sharing",
  "expo-clipboard",
  "@sentry/react-native",
];
const HERMES_MESSAGE = "Hermes does not implement this API.";

module.exports = defineConfig([
  { ignores: ["dist/", ".expo/", "screenshots/"] },
  expoConfig,
  {
    rules: {
      "no-unused-vars": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: ["./src/screens", "./src/components", "./src/state"], from: "./src/database" },
            { target: [...LAYERS, "./App.js", "./dev"], from: "./src/adapters" },
            { target: ["./src", "./App.js", "./index.js"], from: ["./dev", "./test"] },
          ],
        },
      ],
    },
  },
  {
    files: ["src/**", "App.js", "index.js"],
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "crypto", property: "randomUUID", message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ["src/**", "App.js"],
    ignores: ["src/adapters/**"],
    rules: { "no-restricted-imports": ["error", ...DEVICE_MODULES] },
  },
  {
    files: ["test/**", "scripts/**", "plugins/**", "*.config.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
