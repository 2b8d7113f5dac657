// East of Jakarta, where a date that passes through UTC moves back a day.
process.env.TZ = "Pacific/Auckland";

/** Packages that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?expo",
  "@expo",
  "@?react-native",
  "@react-navigation",
  "standard-navigation",
  "@noble",
  "p-limit",
  "yocto-queue",
];

module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/src/**/__tests__/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setupNativeModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setupTests.ts"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    // Metro resolves this package to its source, whose gesture callbacks Babel turns into worklets.
    moduleNameMapper: {
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  })),
};
