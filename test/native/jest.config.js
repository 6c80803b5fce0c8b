import { fileURLToPath } from 'node:url';
import { UK_TIME_ZONE } from '@keyrail/domain/time';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const START_TIME = Date.parse('2027-01-08T09:00:00Z');

// The workers inherit this. Screens show times in the time zone of the device.
process.env.TZ = UK_TIME_ZONE;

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
  fakeTimers: {
    enableGlobally: true,
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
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
