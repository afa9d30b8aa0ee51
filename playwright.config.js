const { defineConfig } = require('@playwright/test');

const { chromiumLaunchOptions } = require('./dev/chromium');

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
  reporter: 'list',
  timeout: 180_000,
  use: { launchOptions: chromiumLaunchOptions },
});
