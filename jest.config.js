const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');
const { readdirSync, readFileSync } = require('node:fs');
const { experiments } = require('./app.json').expo;

// Each file there replaces the package of its name, with `+` for the slash of a scope.
const standIns = readdirSync('e2e/native/stand-ins').map((file) => [
  `^${file.replace(/\.tsx?$/, '').replaceAll('+', '/')}$`,
  `<rootDir>/e2e/native/stand-ins/${file}`,
]);

const tests = readdirSync('e2e/native').filter((file) => file.endsWith('.test.tsx'));
const branchesOnPlatform = (file) => /\bPlatform\b/.test(readFileSync(`e2e/native/${file}`, 'utf8'));
// A file that does not branch runs on iOS alone, unless ANDROID_TESTS=all.
const androidTests = process.env.ANDROID_TESTS === 'all' ? tests : tests.filter(branchesOnPlatform);

function project({ watchPlugins: _, ...preset }, files) {
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  const caller = { ...options.caller, supportsReactCompiler: experiments.reactCompiler };
  const transform = [babel, { ...options, caller, presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    roots: ['app', 'components', 'domain', 'e2e', 'lib'].map((folder) => `<rootDir>/${folder}`),
    testMatch: files.map((file) => `<rootDir>/e2e/native/${file}`),
    cacheDirectory: '<rootDir>/node_modules/.cache/jest',
    transform: { ...preset.transform, '\\.[jt]sx?$': transform, '\\.mjs$': transform },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', '(@tamagui|@bugsnag|uuid|'),
    ),
    moduleNameMapper: {
      ...Object.fromEntries(standIns),
      // The tests have no XMLHttpRequest, so axios reaches the real server through Node.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^@/(.*)$': '<rootDir>/$1',
      ...preset.moduleNameMapper,
    },
    setupFilesAfterEnv: ['<rootDir>/e2e/native/support/setup.ts'],
  };
}

// Leaves Node's fetch in place for the tests' own calls.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/London';

module.exports = {
  projects: [project(getIOSPreset(), tests), project(getAndroidPreset(), androidTests)],

  // Each worker translates the app for itself, and the other checks run beside these.
  maxWorkers: '50%',
  testTimeout: 600_000,
};
