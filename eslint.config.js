const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A folder imports only from itself and those after it.
const layers = ['app', 'components', 'hooks', 'store', 'lib/queries', 'lib/device', 'lib/rules', 'constants'];

// The same within the store. Its set-up files are on top, and any of its folders may import store/types.ts.
const storeLayers = [
  ...['startListeners.ts', 'backgroundCheck.ts', 'createStore.ts', 'slices.ts', 'listeners'],
  ...['staff', 'dashboard', 'push', 'seen', 'streets', 'outbox', 'reports', 'responses'],
  ...['surveys', 'pages', 'pictures', 'calendar', 'news', 'events', 'alerts', 'drafts', 'toasts', 'account'],
  'core',
].map((name) => `store/${name}`);

const zonesOf = (ordered, ...alsoAbove) =>
  ordered
    .map((target, index) => ({ target, from: [...ordered.slice(0, index), ...alsoAbove] }))
    .filter(({ from }) => from.length > 0);

const supabase = { group: ['@supabase/*'], message: 'Only lib/queries knows supabase-js.' };
const device = {
  group: [
    '@react-native-*/*',
    'react-native-webview',
    ...[
      'calendar',
      'crypto',
      'file-system',
      'font',
      'image-*',
      'linking',
      'location',
      'notifications',
      'background-task',
      'task-manager',
      'sharing',
      'splash-screen',
    ].map((name) => `expo-${name}`),
  ],
  message: 'Use its wrapper in lib/device.',
};
const rawControls = {
  group: ['react-native'],
  importNames: ['Text', 'Pressable', 'Button', 'Alert'],
  message: 'Use Text, Touch, Button or Dialog from components/ui.',
};
const navigating = {
  group: ['@react-navigation/*'],
  allowImportNames: ['useIsFocused', 'useScrollToTop'],
  message: 'Only app/ navigates. Ask for a link with useOpenLink.',
};
const impure = { group: ['react', 'react-*', 'expo', 'expo-*', '@reduxjs/*'], message: 'Rules are pure.' };

const banned = (folders, ...patterns) => ({
  files: folders.map((folder) => `${folder}/**/*.{ts,tsx}`),
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  { ignores: ['**/dist', 'dist-native', '**/.cache', '**/.expo', 'android', 'ios'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...zonesOf(layers, 'scripts', 'tests', 'supabase'), ...zonesOf(storeLayers)],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  banned(['app'], supabase, device, rawControls),
  banned(['components', 'hooks', 'store'], supabase, device, rawControls, navigating),
  banned(['components/ui'], supabase, device, navigating),
  banned(['lib/queries'], device, impure),
  banned(['lib/device'], supabase),
  banned(['lib/rules', 'constants'], supabase, device, impure),
  {
    files: ['lib/rules/**/*.ts'],
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: '"now" is an argument.' }],
    },
  },
  {
    files: ['*.js', 'plugins/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    ...jest.configs['flat/recommended'],
    files: ['tests/**/*.test.js'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'see*'] }],
    },
  },
]);
