const { availableParallelism } = require("node:os");

const TRANSFORMED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@gorhom",
  "@shopify/flash-list",
  "lucide-react-native",
  "@lobehub",
  "thumbhash",
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
    testMatch,
    testEnvironment: "<rootDir>/test/jest/environment.js",
    setupFilesAfterEnv: [
      "<rootDir>/test/jest/restore-network.ts",
      "<rootDir>/test/jest/set-platform-version.ts",
      "<rootDir>/test/jest/mock-native-modules.ts",
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/jest/empty-module.ts",
      "^@/(.*)$": "<rootDir>/src/$1",
    },
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    createProject("ios", ["**/*.test.ts?(x)"]),
    // Pure logic does not depend on the platform, so only components and adapters run twice.
    createProject("android", ["**/*.test.tsx", "<rootDir>/src/device/**/*.test.ts"]),
  ],
};
