const { defineConfig } = require('@playwright/test');
const { chromiumOptions } = require('./test/support/chromium');

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : '100%',
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: 'node --import tsx test/e2e/support/serve.ts',
    wait: { stdout: /Serving (?<playwright_test_base_url>http\S+) with (?<tour_ids>\{.*\})/ },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    timeout: 900_000,
  },
});
