import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

import { boundaryConfigs, TEST_FILES } from './eslint.boundaries.mjs';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'client/android',
    'client/ios',
    'client/src/api/schema.ts',
    'e2e/results',
    'server',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // Jest provides its functions as globals.
    files: TEST_FILES,
    rules: { 'no-undef': 'off' },
  },
  {
    // These files run in Node, and Playwright requires a fixture to destructure its first parameter.
    files: ['e2e/**/*.ts'],
    rules: {
      'expo/no-env-var-destructuring': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  boundaryConfigs,
);
