import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const resolveAppLayers = (...layers) => layers.map((layer) => `./app/src/${layer}`);
const resolveServerLayers = (...layers) => layers.map((layer) => `./server/src/${layer}`);

/** Files under `target` must not import files under `from`. */
const FORBIDDEN_IMPORTS = [
  { target: './domain', from: ['./app', './server', './dev', './test', './bench'] },
  { target: './server', from: ['./app', './dev', './test', './bench'] },
  { target: './app', from: ['./server', './dev', './test', './bench'] },
  { target: './dev', from: ['./test', './bench'] },
  { target: resolveAppLayers('screens'), from: resolveAppLayers('navigation') },
  {
    target: resolveAppLayers('components', 'hooks'),
    from: resolveAppLayers('navigation', 'screens'),
  },
  {
    target: resolveAppLayers('sync'),
    from: resolveAppLayers('navigation', 'screens', 'components', 'hooks'),
  },
  {
    target: resolveAppLayers('store'),
    from: resolveAppLayers('navigation', 'screens', 'components', 'hooks', 'sync'),
  },
  { target: resolveServerLayers('controllers'), from: resolveServerLayers('routes') },
  { target: resolveServerLayers('models'), from: resolveServerLayers('routes', 'controllers') },
];

const BROWSER_GLOBALS = ['crypto', 'document', 'indexedDB', 'localStorage', 'navigator', 'window'];
const INTL_CLASSES_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/** Code that passes in a browser and under Jest, and fails on a phone. */
const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Use it only in a .web.js module.' })),
  ],
  'no-restricted-imports': [
    'error',
    {
      name: 'react-native',
      importNames: ['Modal'],
      message: 'Use AppModal, which waits for iOS to dismiss the previous modal.',
    },
  ],
  'no-restricted-properties': [
    'error',
    ...INTL_CLASSES_MISSING_IN_HERMES.map((property) => ({
      object: 'Intl',
      property,
      message: 'Hermes does not have it.',
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'JSXAttribute[name.name="role"][value.value=/^(gridcell|listbox|menuitem.+|search|textbox)$/]',
      message: 'React Native does not have this role.',
    },
  ],
};

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.build/', 'dev/.data/', 'test-results/'] },
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }],
    },
  },
  { files: ['app/src/**', 'domain/**'], ignores: ['**/*.web.js'], rules: PHONE_RULES },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
];
