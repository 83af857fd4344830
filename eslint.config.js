const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const UNSHIPPED = ['dev', 'test', 'bench', 'scripts'];
const OUTSIDE_APP = ['device', 'server', ...UNSHIPPED];
const UI_LAYER = ['Component', 'Control', 'Hooks'];

const BROWSER_GLOBALS = [
  'document',
  'Intl',
  'navigator',
  'URL',
  'URLSearchParams',
  'window',
];
const BROWSER_PROPERTIES = ['absoluteFillObject', 'toSorted'];
const BROWSER_API_MESSAGE =
  'It works in Chromium, but is missing or incomplete on a phone.';

const forbidImports = (files, directories) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\.?/)+(${directories.join('|')})/`,
            caseSensitive: true,
            message: `${files.join(', ')} must not import from ${directories.join(', ')}.`,
          },
        ],
      },
    ],
  },
});

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'dev/.data/'] },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules/(?!@kelpie/)'] },
    rules: {
      curly: 'error',
      // Metro turns a missing export into undefined, which fails only when it is used.
      'import/default': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['server/**', ...UNSHIPPED.map(directory => `${directory}/**`)],
    languageOptions: { globals: globals.node },
  },
  {
    files: [
      'dev/browser/**',
      'dev/panel/page/**',
      'test/acceptance/**',
      'bench/app/**',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['App.js', 'index.js', 'device/**', 'rules/**', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map(name => ({
          name,
          message: BROWSER_API_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...BROWSER_PROPERTIES.map(property => ({
          property,
          message: BROWSER_API_MESSAGE,
        })),
      ],
    },
  },
  forbidImports(['index.js', 'device/**'], ['server', ...UNSHIPPED]),
  forbidImports(['App.js', 'src/**'], OUTSIDE_APP),
  forbidImports(
    ['src/Control/**', 'src/Hooks/**'],
    [...OUTSIDE_APP, 'Component'],
  ),
  forbidImports(['src/Controller/**'], [...OUTSIDE_APP, ...UI_LAYER]),
  forbidImports(
    ['src/API/**', 'src/Redux/**'],
    [...OUTSIDE_APP, ...UI_LAYER, 'Controller'],
  ),
  forbidImports(
    ['src/Core/**', 'src/Themes/**', 'src/Utils/**'],
    [...OUTSIDE_APP, ...UI_LAYER, 'Controller', 'API', 'Redux'],
  ),
  forbidImports(['server/**'], ['src', 'device', ...UNSHIPPED]),
  forbidImports(['rules/**'], ['src', ...OUTSIDE_APP]),
];
