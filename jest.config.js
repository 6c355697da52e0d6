const { readdirSync } = require('node:fs');
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');
const { experiments } = require('./app.json').expo;

// Each file there replaces the package of its name, with `+` for the slash of a scope.
const standIns = readdirSync('e2e/native/stand-ins').map((file) => [
  `^${file.replace(/\.tsx?$/, '').replaceAll('+', '/')}$`,
  `<rootDir>/e2e/native/stand-ins/${file}`,
]);

function project({ watchPlugins: _, ...preset }) {
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  const caller = { ...options.caller, supportsReactCompiler: experiments.reactCompiler };
  const transform = [babel, { ...options, caller, presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    roots: ['app', 'components', 'domain', 'e2e', 'lib'].map((folder) => `<rootDir>/${folder}`),
    testMatch: ['<rootDir>/e2e/native/*.test.tsx'],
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

module.exports = { projects: [project(getIOSPreset()), project(getAndroidPreset())], testTimeout: 180_000 };
