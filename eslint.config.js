const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports point one way: app → components → lib → domain ← server.
const mayNotImport = {
  app: ['server'],
  components: ['app', 'server'],
  lib: ['app', 'components', 'server'],
  domain: ['app', 'components', 'lib', 'server'],
  server: ['app', 'components', 'lib'],
};

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', '.data', 'android', 'ios', 'test-results']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(mayNotImport).map(([target, folders]) => ({
            target: `./${target}`,
            from: folders.map((folder) => `./${folder}`),
          })),
        },
      ],
    },
  },
  {
    files: ['{app,components,domain,lib,server,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.spec.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }] },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    rules: { 'react/jsx-no-literals': 'error' },
  },
  {
    // Playwright names its fixture callback `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
