import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

// With no type checker, these are what catch a misspelt name or import.
const nameChecks = {
  'no-undef': 'error',
  'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  'import/named': 'error',
  eqeqeq: ['error', 'always', { null: 'ignore' }],
  'prefer-const': 'error',
};

export default defineConfig([
  globalIgnores(['data/', '**/dist/', '**/.expo/']),
  js.configs.recommended,
  {
    ignores: ['mobile/**'],
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.nodeBuiltin, ecmaVersion: 'latest', sourceType: 'module' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: nameChecks,
  },
  { files: ['e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**'],
    extends: [expo],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/jsconfig.json` } },
    },
    rules: nameChecks,
  },
]);
