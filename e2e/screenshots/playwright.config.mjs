import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config.mjs';

export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: 'readme.ts',
  outputDir: '../../test-results',
});
