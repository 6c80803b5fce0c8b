import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Name prefixes of the packages that ship ES modules or JSX. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: ROOT_DIRECTORY,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.js'],
  // Timers advance only while a test waits, so no animation updates outside act().
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  rootDir: ROOT_DIRECTORY,
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // Only ends a hung test. The first render of a cold run includes Babel's work.
  testTimeout: 120_000,
};
