import {
  createBlankPacket,
  openOverflowPacket,
  openSample,
  pressButtons,
  scrollToHeading,
} from './steps';
import { blockFileSystem, corruptFiles } from '../../automation/storeFaults';

const pressInTwoPets =
  (...names) =>
  async (app) => {
    await openSample(app, 'two-pets');
    await pressButtons(app, ...names);
  };

export const detailScenes = {
  'detail-empty': createBlankPacket,
  'detail-filled': pressInTwoPets(),
  'detail-medications': async (app) => {
    await openSample(app, 'two-pets');
    await scrollToHeading(app, 'Medications');
  },
  'detail-contacts': async (app) => {
    await openSample(app, 'two-pets');
    await scrollToHeading(app, 'Visit Windows');
  },
  'detail-trip': async (app) => {
    await openSample(app, 'berlin');
    await scrollToHeading(app, 'Trip Details');
  },
  'detail-past-trip': (app) => openSample(app, 'weekend'),
  'detail-overflowing': openOverflowPacket,
  'detail-warnings': async (app) => {
    await openOverflowPacket(app);
    await app.pressButton(/things to check/);
  },
  'detail-menu': pressInTwoPets('Packet options'),
  'detail-visit-days': pressInTwoPets('Options for 6:45 – 7:45 AM', 'Edit or delete one day'),
  'detail-delete-pet': pressInTwoPets('Options for Biscuit', 'Delete'),
  'detail-undo': pressInTwoPets('Options for Morning walk', 'Delete'),
  'detail-loading': async (app) => {
    await app.launchApp({ sample: 'two-pets' });
    await blockFileSystem(app.page);
    await app.openPacket('Spring in Lisbon');
  },
  'detail-unreadable': async (app) => {
    await app.launchApp({ sample: 'two-pets' });
    await corruptFiles(app.page, '/packets/');
    await app.openPacket('Spring in Lisbon');
    await app.waitForText('Can’t read this packet');
  },
};
