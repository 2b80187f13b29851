const {existsSync} = require('node:fs');
const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./e2e/support/browser');

// Debian's Chromium without its windows, which runs these tests much sooner.
const SHELL = '/usr/bin/chromium-headless-shell';
const hasShell = !process.env.CHROME_PATH && existsSync(SHELL);

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    launchOptions: {...launchOptions, ...(hasShell && {executablePath: SHELL})},
    viewport: {width: 390, height: 844},
    // Only the tests of opening offline need the app's own.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
