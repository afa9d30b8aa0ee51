import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './support/appTest';
import { VIEWPORTS } from '../../dev/automation/webServer';
import { SCENES } from '../../dev/screenshots/scenes';

const TABLET_SCENE_NAMES = ['list-filled', 'detail-filled', 'form-medication', 'export-formats'];

const listSeriousViolations = async (app, colorScheme) => {
  await app.page.emulateMedia({ colorScheme });
  await app.waitForTransitions();
  // The preview's frame runs no scripts, so axe cannot enter it.
  const { violations } = await new AxeBuilder({ page: app.page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

const testScene = (sceneName, viewportName) =>
  test(`${sceneName} has no serious axe violation on a ${viewportName}`, async ({ app }) => {
    await app.page.setViewportSize(VIEWPORTS[viewportName]);

    await SCENES[sceneName](app);

    expect(await listSeriousViolations(app, 'light')).toEqual([]);
    expect(await listSeriousViolations(app, 'dark')).toEqual([]);
  });

Object.keys(SCENES).forEach((sceneName) => testScene(sceneName, 'phone'));
TABLET_SCENE_NAMES.forEach((sceneName) => testScene(sceneName, 'tabletLandscape'));
