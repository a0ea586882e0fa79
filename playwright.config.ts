import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium';
import { getTestStack } from './test/support/testStack';

const { webUrl, projectId } = getTestStack();

export default defineConfig({
  testDir: 'test/acceptance',
  outputDir: `build/test-results/${projectId}`,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 150_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: webUrl,
    launchOptions: getLaunchOptions(),
    actionTimeout: 25_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Not the workspace's zone, so that a time-zone mistake shows.
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
  },
});
