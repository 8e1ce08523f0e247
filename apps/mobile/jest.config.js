const path = require("node:path");

const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify/flash-list",
  "rn-emoji-keyboard",
  "standard-navigation",
];
const lucideDirectory = path.dirname(require.resolve("lucide-react-native"));

const sharedOptions = {
  testEnvironment: "<rootDir>/test/setup/environment.js",
  clearMocks: true,
  // Jest 29 misresolves the package's "./*" export next to its "./*/*" export.
  moduleNameMapper: { "^chrono-node/en$": require.resolve("chrono-node/en") },
};

function createDeviceProject(displayName, { watchPlugins: _watchPlugins, ...preset }, testMatch) {
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    testMatch,
    testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/test/setup/mockNativeModules.js",
      "<rootDir>/test/setup/useFakeTimers.js",
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...sharedOptions.moduleNameMapper,
      "^lucide-react-native/icons/(.*)$": `${lucideDirectory}/icons/$1.js`,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  // The first render in a file also transpiles React Native's lazily loaded modules.
  testTimeout: 60_000,
  // Each worker repeats that work while the cache is cold, so more workers gain little.
  maxWorkers: "50%",
  // React Native's module registry is not released between files.
  workerIdleMemoryLimit: "2GB",
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testMatch: ["**/*.test.ts", "!**/*.native.test.ts"],
    },
    createDeviceProject("ios", iosPreset, ["**/*.test.tsx", "**/*.native.test.ts"]),
    createDeviceProject("android", androidPreset, ["**/*.native.test.ts?(x)"]),
  ],
};
