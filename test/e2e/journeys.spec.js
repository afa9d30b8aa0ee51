import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import JSZip from 'jszip';

import { test } from './support/appTest';
import { enterHousehold } from './support/enterHousehold';
import { createBrowserApp } from '../../dev/automation/browserApp';
import { VIEWPORTS } from '../../dev/automation/webServer';
import { readPdfPages } from '../../dev/pdf';
import { readSamplePacket } from '../support/samples';
import { renderPacketText } from '../support/summaryFixtures';

// prettier-ignore
const WEEKEND_TEXTS = [
  'Weekend trip', 'Fri, Feb 5 – Sun, Feb 7, 2027',
  'Juniper', 'Dog', 'Beagle mix', '9 years', '31 lb', 'Gentle 🐶', 'Barks at bikes & skateboards.',
  'Evening walk', '6:15 PM', 'Around the block, on the harness.',
  'Morning walk', '8:15 AM', '20 minutes. No stairs.',
  'Bring in the mail', 'Leave it on the hall table.',
  'Senior kibble', '¾ cup', '8:00 AM, 6:00 PM', 'Call me if she eats <half of it.',
  'Carprofen', '25 mg', 'With food', 'Top shelf, out of reach', 'Riverside Vet Clinic, Rx 20417',
  'Use the side door. It sticks, so lift the handle.',
  '8:00 – 8:45 AM', '6:00 – 6:45 PM', 'Fresh water',
  'Dana', '+1 202 555 0143', '(202) 555-0177 ext. 2', '202-555-0199', 'Closed Sundays',
];

const downloadFile = async (app, buttonName) => {
  const download = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await download).path());
};

/** Prints the document that the app hands to the print dialog, and returns the PDF's text. */
const exportPdfText = async (app) => {
  await app.pressButton('PDF');
  const html = await app.page.locator('#print-frame').evaluate((frame) => {
    frame.id = '';
    return frame.srcdoc;
  });
  const printPage = await app.page.context().newPage();
  await printPage.setContent(html);
  const pages = await readPdfPages(await printPage.pdf({ preferCSSPageSize: true }));
  await printPage.close();
  return pages.join(' ').replace(/\s+/g, ' ');
};

const removePreparedTime = (text) => text.replace(/Prepared .*/, '');

test('a household entered through the forms is in the PDF after a relaunch', async ({ app }) => {
  await app.launchApp({ now: '2027-02-01T09:00' });
  await enterHousehold(app, 'weekend');
  await app.page.reload();
  await app.openPacket('Weekend trip');
  await app.pressButton('Preview');
  await app.pressButton('Export');

  const defaultText = await exportPdfText(app);
  await app.pressSwitch('Include sensitive access notes');
  const sensitiveText = await exportPdfText(app);

  expect(WEEKEND_TEXTS.filter((text) => !defaultText.includes(text))).toEqual([]);
  expect(defaultText).not.toMatch(/4821|7093/);
  expect(sensitiveText).toContain('Lockbox 4821. Alarm 7093, then OFF.');
});

for (const [sampleName, viewportName] of [
  ['two-pets', 'tabletLandscape'],
  ['reptiles', 'smallPhone'],
  ['berlin', 'phone'],
]) {
  test(`${sampleName} entered on a ${viewportName} gives the sample's summary`, async ({ app }) => {
    const packet = readSamplePacket(sampleName);
    await app.page.setViewportSize(VIEWPORTS[viewportName]);
    await app.launchApp({ now: `${packet.startDate}T06:00` });

    await enterHousehold(app, sampleName);
    await app.pressButton('Export');
    const text = String(await downloadFile(app, 'Text file'));

    expect(removePreparedTime(text)).toBe(removePreparedTime(renderPacketText(packet)));
  });
}

test.describe('a downloaded backup', () => {
  const downloadBackup = async (app) => {
    await app.launchApp({ sample: 'weekend,berlin' });
    await app.openBackupScreen();
    return downloadFile(app, 'Create backup');
  };

  test('restores in a fresh profile', async ({ app, browser }) => {
    const bytes = await downloadBackup(app);
    const freshApp = createBrowserApp(await browser.newPage());
    await freshApp.launchApp();

    await freshApp.restoreBackup(bytes);

    await expect(freshApp.getText('2 / 3 active')).toBeVisible();
    await expect(freshApp.getControl('button', /^Weekend trip/).locator('img')).toHaveCount(1);
    await freshApp.page.close();
  });

  test('opens in another zip reader', async ({ app }) => {
    const archive = await JSZip.loadAsync(await downloadBackup(app), { checkCRC32: true });

    const manifest = JSON.parse(await archive.file('manifest.json').async('string'));
    expect(manifest).toMatchObject({ format: 'handoff-backup', version: 1, packetCount: 2 });
  });
});
