import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, getLaunchOptions } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/e2e/helpers/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    // Workers load this file again after the global setup has set the variable.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
