import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const WORKSPACES = ['server', 'client', 'admin', 'dev', 'benchmarks'];

/** Product code imports its own workspace and core, and no other workspace. */
function restrictImports(files, extraPatterns = []) {
  const workspacePattern = {
    regex: `^(@fillway/|(\\.\\./)+)(${WORKSPACES.join('|')})/`,
    message: 'Product code imports only its own workspace and @fillway/core.',
  };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [workspacePattern, ...extraPatterns] }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'client/android/', 'client/ios/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: ['**/tests/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // Jest mock factories and Metro assets are loaded with require().
    files: ['client/**', 'dev/preview/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['client/src/**', 'admin/src/**', 'dev/preview/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['server/src/**', 'admin/src/**', 'client/index.ts', 'client/src/device/**']),
  restrictImports(['core/src/**'], [{ regex: '^node:', message: 'core performs no I/O.' }]),
  {
    ...restrictImports(
      ['client/src/**'],
      [{ regex: '/device/', message: 'Only client/index.ts imports device adapters.' }],
    ),
    ignores: ['client/src/device/**'],
  },
  {
    files: ['core/src/**', 'client/src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
      ],
    },
  },
);
