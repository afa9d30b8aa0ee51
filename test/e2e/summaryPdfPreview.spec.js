import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { LAYOUTS } from '../../src/validation/settings';
import { readSamplePacket } from '../support/samples';
import { buildLongestPacket, renderPacketHtml } from '../support/summaryFixtures';

for (const layout of LAYOUTS) {
  for (const width of [320, 820]) {
    test(`${layout} does not scroll sideways at ${width} px with the longest texts`, async ({
      page,
    }) => {
      await page.setViewportSize({ width, height: 800 });
      await page.setContent(renderPacketHtml(buildLongestPacket('W'), layout));

      await expect(page.locator('html')).toHaveJSProperty('scrollWidth', width);
    });
  }

  for (const sampleName of ['two-pets', 'berlin']) {
    test(`${sampleName} in ${layout} has no accessibility violation`, async ({ page }) => {
      await page.setContent(renderPacketHtml(readSamplePacket(sampleName), layout));
      const { violations } = await new AxeBuilder({ page }).analyze();

      expect(violations).toEqual([]);
    });
  }
}
