const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

// Imports point one way: app → components → lib → domain ← server.
const mayNotImport = {
  app: ['server'],
  components: ['app', 'server'],
  lib: ['app', 'components', 'server'],
  domain: ['app', 'components', 'lib', 'server'],
  server: ['app', 'components', 'lib'],
};

const inFolder = (folder, names) => names.split(' ').map((name) => `./${folder}/${name}`);

// Each folder of lib/ may use only those after it. docs/architecture.md has the picture.
const SUBJECTS = inFolder(
  'lib',
  'startup sync-status imports archive reminders ledger memos diary keepsakes milestones doctor trends growth care photos membership family',
);
const LIB_ORDER = [
  ...SUBJECTS,
  ...inFolder('lib/kit', 'documents forms feedback theme text live'),
  ...inFolder('lib/core', 'session sync api db device'),
];

const contentsOf = (folder) => readdirSync(folder).map((name) => `./${folder}/${name}`);
const unplaced = ['lib', 'lib/kit', 'lib/core']
  .flatMap(contentsOf)
  .filter((path) => !/\/(kit|core|\..*)$/.test(path) && !LIB_ORDER.includes(path));
if (unplaced.length > 0) throw new Error(`Give ${unplaced.join(', ')} a place in LIB_ORDER.`);

const zones = [
  ...Object.entries(mayNotImport).map(([target, folders]) => ({
    target: `./${target}`,
    from: folders.map((folder) => `./${folder}`),
  })),
  ...LIB_ORDER.slice(1).map((target, index) => ({
    target,
    from: LIB_ORDER.slice(0, index + 1),
    message: 'A folder of lib/ may use only those after it in LIB_ORDER.',
  })),
  {
    target: './components/kit',
    from: [...SUBJECTS, ...contentsOf('components').filter((path) => path !== './components/kit')],
    message: 'The kit knows no subject.',
  },
];

const NOT_IN_HERMES = "Hermes, the phones' JavaScript engine, lacks this.";
const ITERATOR =
  "CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']";
const ITERATOR_HELPER = '/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/';

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', '.data', 'android', 'ios', 'test-results']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['{app,components,domain,lib,server,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.spec.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{app,components,domain,lib}/**/*.{ts,tsx}'],
    ignores: ['**/*.spec.ts', '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Iterator' },
        ].map((builtIn) => ({ ...builtIn, message: NOT_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=${ITERATOR_HELPER}] > ${ITERATOR}`,
          message: NOT_IN_HERMES,
        },
      ],
    },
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
