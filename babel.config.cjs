// Only Jest reads this file. Metro applies babel-preset-expo by default.

// The worklets plugin doubles the time that a file takes, so it runs only where there are worklets.
const WORKLET_PACKAGES = /react-native-(drawer-layout|gesture-handler|reanimated|worklets|zoom)/;

const PRESET_OPTIONS = {
  // The profile that Metro uses for a phone.
  unstable_transformProfile: 'hermes-stable',
  reanimated: false,
  worklets: false,
};

module.exports = {
  presets: [['babel-preset-expo', PRESET_OPTIONS]],
  plugins: ['dynamic-import-node'],
  overrides: [
    {
      // Every test file loads each library again. Lazy imports skip the parts that it does not use.
      test: /node_modules/,
      presets: [['babel-preset-expo', { ...PRESET_OPTIONS, lazyImports: () => true }]],
    },
    { test: WORKLET_PACKAGES, plugins: ['react-native-worklets/plugin'] },
  ],
};
