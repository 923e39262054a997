const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHIPPED_DIRECTORIES = [
  'app',
  'components',
  'constants',
  'data',
  'domain',
  'hooks',
  'modules',
  'services',
  'store',
  'tasks',
];
const SHIPPED_FILES = ['index.ts', ...SHIPPED_DIRECTORIES.map((directory) => `${directory}/**`)];

const UI_DIRECTORIES = ['app', 'components', 'hooks'];

/** Imports run one way: app → components, hooks → store → service interfaces, domain. */
const IMPORT_ZONES = [
  { target: ['index.ts', ...SHIPPED_DIRECTORIES], from: ['dev', 'test', 'scripts'] },
  { target: 'scripts', from: ['dev', 'test', 'store', ...UI_DIRECTORIES] },
  { target: [...UI_DIRECTORIES, 'store'], from: ['services/phone', 'modules', 'tasks'] },
  { target: ['components', 'hooks'], from: 'app' },
  { target: 'store', from: UI_DIRECTORIES },
  { target: 'services', from: [...UI_DIRECTORIES, 'store'] },
  { target: 'domain', from: [...UI_DIRECTORIES, 'store', 'services', 'modules', 'tasks', 'constants'] },
];

/** Node, packages, the project by its alias, then relative paths. */
const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
  pathGroups: [{ pattern: '@/**', group: 'internal' }],
  alphabetize: { order: 'asc', caseInsensitive: true },
  'newlines-between': 'always',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
  name,
  message: 'The app opens no network connection.',
}));

const UI_PACKAGES = ['react', 'react-native*', '@react-native*/**', '@react-navigation/*', 'expo*', '@expo/*'];

module.exports = defineConfig([
  { ignores: ['generated/', 'ios/', 'dev/public/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': ['error', IMPORT_ORDER],
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
      'prefer-const': 'error',
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS],
      'no-restricted-imports': ['error', { patterns: ['node:*', 'expo/fetch'] }],
    },
  },
  {
    files: ['domain/**', 'store/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', ...UI_PACKAGES.map((name) => `/${name}`)] }] },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: 'domain/ reads no clock.' },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'domain/ reads no clock.' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
