import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];

// The only host globals that app code may use. Buffer, crypto, TextDecoder, structuredClone and the
// DOM are absent from Hermes, so no-undef rejects them.
const REACT_NATIVE_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
  ].map(name => [name, 'readonly']),
);
const METHODS_MISSING_FROM_HERMES = ['toSorted', 'toReversed', 'toSpliced', 'groupBy'];

const IMPORT_ZONES = [
  { target: ['./src', './server', './index.js'], from: ['./dev', './test', './bench'] },
  { target: ['./src', './index.js'], from: './server' },
  { target: './server', from: ['./src/screens', './src/components', './src/hooks', './src/utils/device'] },
  { target: ['./src/components', './src/hooks'], from: './src/screens' },
  { target: './src/hooks', from: './src/components' },
  { target: './src/utils', from: ['./src/screens', './src/components', './src/hooks'] },
  { target: './src/constants', from: ['./src/screens', './src/components', './src/hooks', './src/utils'] },
  {
    target: ['./src/App.jsx', './src/screens', './src/components', './src/hooks'],
    from: './src/utils/device',
  },
];

export default [
  { ignores: ['android/', 'ios/', 'build/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: { import: importPlugin, react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      'react/prop-types': 'off',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/no-duplicates': 'error',
    },
  },
  {
    files: ['src/**/*.{js,jsx}', 'server/**/*.js', 'index.js'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['src/**/*.{js,jsx}', 'index.js'],
    ignores: TEST_FILES,
    languageOptions: { globals: REACT_NATIVE_GLOBALS },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name=/View$|Card$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=Literal])',
          message: 'React Native renders a string only inside Text.',
        },
      ],
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Hermes implements only part of Intl.' }],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_FROM_HERMES.map(property => ({ property, message: 'Hermes lacks this method.' })),
      ],
    },
  },
  {
    files: ['src/utils/**/*.js', 'src/constants/**/*.js'],
    ignores: ['src/utils/device/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  { files: ['*.config.{js,cjs}', 'server/**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{dev,test,bench}/**/*.{js,jsx,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['**/*.test.{js,jsx}', 'test/{contracts,support}/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
