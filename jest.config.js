const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  moduleNameMapper: {
    "\\.svg$": "<rootDir>/test/svg-stub.tsx",
    "^@/(.*)$": "<rootDir>/$1",
  },
  // These resolve to ES modules, which Jest has to transform.
  transformIgnorePatterns: [`${nodeModulesPattern}(?!@shopify|p-timeout|uuid)`, ...otherPatterns],
  clearMocks: true,
  // The first test of a file compiles every route, which is slow with a cold cache.
  testTimeout: 120_000,
};
