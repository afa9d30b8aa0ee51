import path from 'node:path';

import { test } from '@playwright/test';

import { SCENES } from './scenes';
import { createBrowserApp } from '../automation/browserApp';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

// Kept out of SCENES, which must run without a console error.
const triggerRenderError = async (app) => {
  await app.launchApp();
  await app.pressButton('New packet');
  await app.fillFields({ Title: 'Spring in Lisbon' });
  await app.page.evaluate(() => delete Intl.DateTimeFormat);
  await app.pressPicker('Trip dates');
  await app.waitForText('Something went wrong');
};

/** Imitates the system's 200% text size, which a browser does not apply to this app. */
const doubleTextSize = () => {
  const texts = [...document.querySelectorAll('[dir="auto"]')]
    .map((element) => ({ element, ...getComputedStyle(element) }))
    .filter(({ fontFamily }) => /Inter|Jost/.test(fontFamily));
  for (const { element, fontSize, lineHeight } of texts) {
    element.style.fontSize = `calc(${fontSize} * 2)`;
    element.style.lineHeight = `calc(${lineHeight} * 2)`;
  }
};

for (const [name, runSteps] of Object.entries({ ...SCENES, 'render-error': triggerRenderError })) {
  test(name, async ({ page }, { project }) => {
    const app = createBrowserApp(page);
    const saveScreenshot = async (variant) => {
      await app.waitForTransitions();
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${project.name}-${variant}`, `${name}.png`),
      });
    };

    await runSteps(app);
    await saveScreenshot('light');
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot('dark');
    await page.emulateMedia({ colorScheme: 'light' });
    await page.evaluate(doubleTextSize);
    await saveScreenshot('large-text');
  });
}
