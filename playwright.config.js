import { defineConfig } from '@playwright/test';

import { sharedPlaywrightConfig } from './dev/automation/webServer';

export default defineConfig({
  ...sharedPlaywrightConfig,
  testDir: 'test/e2e',
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
});
