import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import jest from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import boundaries from './eslint/boundaries.mjs';
import phone from './eslint/phone.mjs';

const TESTS = ['**/*.spec.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/coverage/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  { files: ['mobile/**/*.{js,ts,tsx}', 'dev/**/*.tsx'], extends: [reactNative] },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node, parser: tseslint.parser } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { rules: { curly: ['error', 'all'], eqeqeq: 'error', 'no-console': 'error', 'no-void': 'off' } },
  {
    files: TESTS,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect*'] }],
      'jest/no-disabled-tests': 'error',
    },
  },
  boundaries,
  phone,
);
