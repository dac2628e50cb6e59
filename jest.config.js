const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

// A zone with daylight saving time, so that date arithmetic cannot pass by assuming UTC.
process.env.TZ = "Europe/Berlin";

function createProject({ watchPlugins: _watchPlugins, ...preset }, testMatch) {
  return {
    ...preset,
    testMatch,
    modulePathIgnorePatterns: ["<rootDir>/server/"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
  };
}

// *.test.ts files test logic in plain Node. *.test.tsx files render React Native.
module.exports = {
  globalSetup: "<rootDir>/__tests__/support/globalSetup.ts",
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      displayName: "logic",
      testMatch: ["**/__tests__/**/*.test.ts"],
      modulePathIgnorePatterns: ["<rootDir>/server/"],
    },
    createProject(iosPreset, ["**/__tests__/**/*.test.tsx"]),
    createProject(androidPreset, ["<rootDir>/__tests__/acceptance/*.test.tsx"]),
  ],
};
