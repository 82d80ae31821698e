const {readdirSync} = require('node:fs');
const path = require('node:path');

const SOURCE = ['App.tsx', 'src/**', 'server/src/**', 'domain/**'];

const WORDED =
  '/^(aria-label|alt|title|subtitle|label|submitLabel|placeholder|hint|message|yes|no)$/';

// Missing or incomplete in React Native, although the type check's DOM library declares them.
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'crypto',
  'structuredClone',
  'TextDecoder',
  'URL',
  'Intl',
];

// Each layer may import only those after it.
const LAYERS = ['app', 'features', 'services', 'shared', 'i18n', 'theme'];

const importDirections = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(above => `src/${above}`),
  })),
  ...readdirSync(path.join(__dirname, 'src/features')).map(
    (feature, _, all) => ({
      target: [
        'src/app',
        ...all
          .filter(other => other !== feature)
          .map(other => `src/features/${other}`),
      ],
      from: `src/features/${feature}`,
      except: ['./index.ts'],
      message: 'Use a feature through its index.ts.',
    }),
  ),
  {
    target: ['src', 'server', 'domain', 'App.tsx', 'index.js', 'index.web.js'],
    from: ['dev', 'test', 'bench'],
  },
  {target: ['src', 'domain'], from: 'server'},
  {target: ['server', 'domain'], from: 'src'},
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import', 'i18next'],
  env: {es2022: true},
  settings: {'import/ignore': ['node_modules']},
  ignorePatterns: ['dist', '.cache', 'android', 'ios', 'test-results'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: importDirections},
    ],
  },
  overrides: [
    {
      files: ['*.js'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: {jsx: true},
      },
      env: {node: true},
    },
    {
      files: SOURCE,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        'import/no-cycle': ['error', {ignoreExternal: true}],
      },
    },
    {
      files: ['App.tsx', 'src/**', 'domain/**'],
      excludedFiles: [
        '*.web.*',
        'src/app/runInBrowser.ts',
        'src/services/device/browser/**',
      ],
      rules: {
        'no-restricted-globals': [
          'error',
          ...BROWSER_GLOBALS.map(name => ({
            name,
            message:
              'This file also runs on phones. Move the code to a *.web.ts file.',
          })),
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Colours belong in src/theme.',
          },
          {
            selector: `:matches(JSXAttribute[name.name=${WORDED}], Property[key.name=${WORDED}]) > Literal.value[value=/[a-z]{2}/i]`,
            message: 'Words belong in src/i18n.',
          },
        ],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-text-only',
          },
        ],
      },
    },
  ],
};
