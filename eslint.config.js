import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}'];
const testSupportFiles = ['**/testing/**', 'apps/mobile/e2e/**'];

/** Forbids `files` to import dev/ or any of `workspaceNames`. Tests may import the fakes. */
function restrictImports(files, workspaceNames) {
  const group = [
    '**/dev/**',
    '**/testing/**',
    ...workspaceNames.map((name) => `@daily-routine/${name}/**`),
  ];
  const message = 'Imports point one way: dev -> apps -> client -> domain.';
  return {
    files,
    ignores: [...testFiles, ...testSupportFiles],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const hermesMessage = 'Not available on Hermes, the JavaScript engine of the phone app.';
const missingHermesGlobals = [
  'crypto',
  'Buffer',
  'TextDecoder',
  'Temporal',
  'window',
  'document',
  'localStorage',
  'navigator',
];
const missingIntlProperties = [
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'supportedValuesOf',
];
const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...missingIntlProperties.map((property) => ({ object: 'Intl', property })),
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/*.generated.*',
    'playwright-report',
    'test-results',
    'screenshots',
  ]),
  eslint.configs.recommended,
  typescriptEslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // A Playwright fixture with no dependencies must still destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An async function without await is how a synchronous body implements an async interface.
      '@typescript-eslint/require-await': 'off',
      // Factories return closures, which do not depend on `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['apps/{mobile,portal}/**', 'packages/client/**', 'dev/preview/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['packages/{domain,design}/**'], ['client', 'mobile', 'portal', 'server']),
  restrictImports(['packages/client/**', 'apps/**'], ['mobile', 'portal', 'server']),
  {
    files: ['apps/mobile/{index.ts,src/**}', 'packages/*/src/**'],
    ignores: [...testFiles, ...testSupportFiles],
    rules: {
      'no-restricted-globals': [
        'error',
        ...missingHermesGlobals.map((name) => ({ name, message: hermesMessage })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties.map((entry) => ({ ...entry, message: hermesMessage })),
      ],
    },
  },
  {
    files: [...testFiles, '**/*.{js,cjs}'],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['apps/mobile/**/*.js', 'dev/preview/*.js'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off' },
  },
);
