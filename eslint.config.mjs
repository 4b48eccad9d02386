import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TEXT_PROPS =
  '/^(accessibilityLabel|accessibilityHint|aria-label|label|title|subtitle|message|placeholder)$/';

const hermesGaps = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no regular expression "v" flag.' },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
    message: 'Intl on Hermes has only Collator, NumberFormat and DateTimeFormat.',
  },
  {
    selector: 'MemberExpression[property.name=/^(toSorted|fromAsync|throwIfAborted)$/]',
    message: 'React Native does not implement this method.',
  },
  {
    selector: "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
    message: 'Hermes has no groupBy.',
  },
  {
    selector: "MemberExpression[object.name='AbortSignal']",
    message: 'React Native has no static AbortSignal methods. Use src/core/runtime/abort.ts.',
  },
];

const literals = [
  { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Take colours from the theme.' },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Take text from the translation catalog.' },
  {
    selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal`,
    message: 'Take text from the translation catalog.',
  },
];

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'coverage', 'dev/public', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/e2e/**', 'test/screenshots/**', 'test/contract/**', 'test/acceptance/**'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // An async function without await is the plain way to implement a promise-returning port.
      '@typescript-eslint/require-await': 'off',
      // Services are objects of closures and never use `this`.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        'WebAssembly',
        'window',
        'document',
        'Buffer',
        'TextDecoder',
        '__DEV__',
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import icons one by one.', allowTypeImports: true },
        { name: 'date-fns', message: 'Import functions one by one: Metro bundles the whole index.' },
      ],
      'no-restricted-syntax': ['error', ...hermesGaps],
    },
  },
  {
    files: ['src/{app,screens,components}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...hermesGaps, ...literals] },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }] },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', jest: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
