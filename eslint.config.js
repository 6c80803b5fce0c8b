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
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
];
