import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';
import hermes from './app/eslint.hermes.mjs';
import appImports from './app/eslint.imports.mjs';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

export default [
  { ignores: ['**/dist/', '.cache/', '.data/', 'app/android/', 'app/ios/'] },
  // The preset's part for .js files parses Flow, which this project does not use.
  ...reactNative.filter(part => !part.plugins?.['ft-flow']),
  ...typescript.configs.strict.map(part => ({ ...part, files: ['**/*.{ts,tsx,mts}'] })),
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: { 'no-void': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // A promise that nobody awaits can commit after its request has answered.
    files: ['server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  ...hermes,
  ...appImports,
];
