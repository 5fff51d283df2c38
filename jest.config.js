/** Packages that publish ES modules, JSX or Flow to React Native. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@noble/hashes',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

// Tests that need React Native. All other tests run under Vitest.
module.exports = {
  // The first test of a run waits for Babel to transform React Native.
  testTimeout: 240_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.native.test.{ts,tsx}'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/setup/mock-native-modules.ts'],
  })),
};
