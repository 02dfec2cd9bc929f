const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const tests = ['test/**', '**/*.test.*'];
const appLayers = ['./app', './src/components', './src/hooks', './src/services'];
const platformModules = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', 'node:*'];

/** Imports run one way: app → components → hooks → services, and all of them → domain, contract. */
const zones = [
  ...appLayers.slice(1).map((target, above) => ({ target, from: appLayers.slice(0, above + 1) })),
  { target: ['./src/domain', './src/contract', './server'], from: [...appLayers, './constants', './assets'] },
  { target: ['./app', './src', './index.ts'], from: './server' },
  {
    target: ['./app', './src', './server', './scripts', './constants', './assets', './index.ts'],
    from: ['./dev', './test'],
  },
  { target: './dev', from: './test' },
];

const message = 'Node and browsers have this, but Hermes on a phone may not.';
const beyondHermes = {
  globals: ['Buffer', 'crypto', 'FinalizationRegistry', 'Iterator', 'WebAssembly', 'Worker'],
  properties: [
    'toSorted',
    'toWellFormed',
    'isWellFormed',
    'throwIfAborted',
    'Array.fromAsync',
    'Object.groupBy',
    'Map.groupBy',
    'Promise.try',
    'Promise.withResolvers',
    'RegExp.escape',
    ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
      (name) => `Intl.${name}`,
    ),
  ].map((path) => path.split('.').reverse()),
};

module.exports = defineConfig([
  { ignores: ['dist/', '.cache/', '**/.expo/', 'test-results/', 'android/', 'ios/'] },
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and many times faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  { files: ['**/*.{js,mts}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: [...tests, 'src/contract/**'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import each function by its path.' },
            { name: '@expo/vector-icons', message: 'Use the Icon component.' },
          ],
          patterns: [
            {
              group: ['zod', '@/src/contract', '@/src/contract/*'],
              allowTypeImports: true,
              message:
                'The app reaches schemas through loadContract(), which keeps zod out of the first load.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...beyondHermes.globals.map((name) => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...beyondHermes.properties.map(([property, object]) => ({
          ...(object && { object }),
          property,
          message,
        })),
      ],
    },
  },
  {
    files: ['**/*.tsx'],
    ignores: [...tests, 'src/components/ui/Layer.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Modal'], message: 'Use Layer, which iOS can stack.' },
      ],
    },
  },
  {
    files: ['src/{domain,contract}/**'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: platformModules }] },
  },
]);
