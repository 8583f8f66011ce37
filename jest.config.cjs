const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/screens/*.test.js"],
  setupFilesAfterEnv: ["<rootDir>/test/screens/setUp.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  modulePathIgnorePatterns: ["<rootDir>/dev/"],
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 120000, maxWorkers: 2 };
