import { createBlankPacket, pressButtons, restoreOverflowBackup, THREE_SAMPLES } from './steps';

const selectWeekendTrip = async (app) => {
  await app.launchApp({ sample: THREE_SAMPLES });
  await app.pressButton('Select');
  await app.pressCheckbox(/^Weekend trip/);
};

const archiveWeekendTrip = async (app) => {
  await selectWeekendTrip(app);
  await app.pressButton('Archive');
  await app.waitForText('1 packet archived');
};

export const listScenes = {
  'list-empty': (app) => app.launchApp(),
  'list-filled': async (app) => {
    await createBlankPacket(app, { sample: 'two-pets,reptiles' });
    await app.pressButton('Back');
  },
  'list-overflowing': restoreOverflowBackup,
  'list-selecting': selectWeekendTrip,
  'list-delete-confirmation': async (app) => {
    await selectWeekendTrip(app);
    await app.pressButton('Delete');
  },
  'list-no-matches': async (app) => {
    await archiveWeekendTrip(app);
    await app.pressButton('Dismiss message');
    await app.fillFields({ 'Search packets': 'juniper' });
    await app.waitForText('No matches here');
  },
  'list-filters-locked': async (app) => {
    await app.launchApp({ sample: THREE_SAMPLES });
    await app.pressButton('Filters');
  },
  'list-filters': async (app) => {
    await app.launchApp({ sample: THREE_SAMPLES, purchase: 'lifetime' });
    await app.pressButton('Filters');
    await app.pressCheckbox('Dog');
    await app.pressSwitch('Has medication');
  },
  'list-archived-empty': async (app) => {
    await app.launchApp();
    await app.pressTab('Archived');
  },
  'list-archived-filled': async (app) => {
    await archiveWeekendTrip(app);
    await app.pressTab('Archived');
  },
  'new-packet-error': async (app) => {
    await app.launchApp();
    await pressButtons(app, 'New packet', 'Create packet');
  },
  'new-packet-calendar': async (app) => {
    await app.launchApp();
    await app.pressButton('New packet');
    await app.fillFields({ Title: 'Spring in Lisbon' });
    await app.pressPicker('Trip dates');
    await app.pressCheckbox('Fri, Mar 12, 2027');
    await app.pressCheckbox('Sun, Mar 21, 2027');
  },
};
