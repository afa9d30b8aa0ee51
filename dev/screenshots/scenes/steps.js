import { createOverflowBackup, OVERFLOW_TITLE } from '../overflowBackup';

const SAMPLE_TITLES = {
  weekend: 'Weekend trip',
  'two-pets': 'Spring in Lisbon',
  reptiles: 'Summer road trip',
  berlin: 'Herbstferien',
};

export const THREE_SAMPLES = 'two-pets,reptiles,weekend';

export const openSample = async (app, sample, switches) => {
  await app.launchApp({ sample, ...switches });
  await app.openPacket(SAMPLE_TITLES[sample]);
};

export const createBlankPacket = async (app, switches) => {
  await app.launchApp(switches);
  await app.pressButton('New packet');
  await app.fillFields({ Title: 'Easter at Grandma’s' });
  await app.pressButton('Create packet');
  await app.waitForText('Who your sitter is looking after.');
};

export const restoreOverflowBackup = async (app) => {
  await app.launchApp({ purchase: 'lifetime' });
  await app.restoreBackup(await createOverflowBackup());
};

export const openOverflowPacket = async (app) => {
  await restoreOverflowBackup(app);
  await app.openPacket(OVERFLOW_TITLE);
};

export const pressButtons = async (app, ...names) => {
  for (const name of names) {
    await app.pressButton(name);
  }
};

export const scrollToHeading = (app, name) =>
  app.getControl('heading', name).evaluate((heading) => {
    heading.style.scrollMarginTop = '36px';
    heading.scrollIntoView();
  });
