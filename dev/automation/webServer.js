import path from 'node:path';

import { chromiumLaunchOptions } from '../chromium';

export const WEB_ORIGIN = 'http://127.0.0.1:8123';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** What the browser tests, the screenshots and the screen benchmark have in common. */
export const sharedPlaywrightConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'build/playwright'),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumLaunchOptions,
    baseURL: WEB_ORIGIN,
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
  },
  webServer: {
    command: 'npx tsx dev/scripts/serveWebExport.js',
    cwd: ROOT_DIRECTORY,
    url: WEB_ORIGIN,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
  },
};
