const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@sentry",
  "standard-navigation",
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/test/support/environment.js",
    testMatch: ["<rootDir>/test/**/*.test.js"],
    testPathIgnorePatterns: ["<rootDir>/test/e2e/"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  };
}

// The first test that renders also compiles React Native, which is slow with a cold cache.
module.exports = { projects: ["ios", "android"].map(defineProject), testTimeout: 180_000 };
