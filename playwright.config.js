import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './dev/runner/browser.js';
import { TEST_INSTANCE } from './dev/runner/instances.js';

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.test.js',
  outputDir: `${TEST_INSTANCE.dir}/browser`,
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  // Longer than a search in which a source hangs.
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    baseURL: `http://localhost:${TEST_INSTANCE.webPort}`,
    launchOptions: launchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
