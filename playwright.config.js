const fs = require('node:fs');
const path = require('node:path');
const {defineConfig} = require('@playwright/test');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const findChromium = () => {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)))
    .find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
};

// Workers evaluate this file again, and inherit the main process's value.
process.env.BROWSER_TEST_RUN_ID ??= String(process.pid);

// The server takes a free port. Playwright stores the named group in PREVIEW_URL.
const STATIC_SERVER = {
  command: 'npx sirv dev/dist --host 127.0.0.1 --no-logs',
  wait: {stdout: /(?<preview_url>http:\/\/127\.0\.0\.1:\d+)/},
};

module.exports = defineConfig({
  outputDir: `test-results/${process.env.BROWSER_TEST_RUN_ID}`,
  timeout: 180_000,
  expect: {timeout: 15_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: process.env.PREVIEW_URL ? undefined : STATIC_SERVER,
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Playwright itself disables background networking, component updates and sync.
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    {name: 'tests', testDir: 'test/browser', testIgnore: ['**/screenshots/**', '**/timing/**']},
    {name: 'timing', testDir: 'test/browser/timing'},
    {name: 'screenshots', testDir: 'test/browser/screenshots', use: {deviceScaleFactor: 2}},
  ],
});
