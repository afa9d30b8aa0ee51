import { defineConfig } from '@playwright/test';

import { sharedPlaywrightConfig, VIEWPORTS } from '../automation/webServer';

export default defineConfig({
  ...sharedPlaywrightConfig,
  fullyParallel: true,
  projects: Object.values(VIEWPORTS).map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport },
  })),
});
