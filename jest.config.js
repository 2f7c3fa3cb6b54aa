/** Packages that Node's `require` cannot load until Babel has transformed them. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@exodus/bytes',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev', '<rootDir>/bench'],
  testPathIgnorePatterns: ['<rootDir>/tests/e2e/', '<rootDir>/tests/phone/'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      // A global lookup is slow inside Jest's sandbox, and the solver calls Math in its inner loops.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', './tests/setup.js'],
      setupFilesAfterEnv: ['./tests/setupTestingLibrary.js'],
    },
  ],
};
