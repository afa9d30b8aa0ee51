import { openSample, pressButtons, restoreOverflowBackup, THREE_SAMPLES } from './steps';
import { buildPacket } from '../../../test/support/builders';
import { createBackupBytes } from '../../automation/backupBytes';

const pressAtFreeLimit =
  (billing, ...names) =>
  async (app) => {
    await app.launchApp({ sample: THREE_SAMPLES, billing });
    await pressButtons(app, 'New packet', ...names);
  };

const pressInSettings =
  (switches, ...names) =>
  async (app) => {
    await app.launchApp(switches);
    await app.pressTab('Settings');
    await pressButtons(app, ...names);
  };

const nameTemplate = async (app) => {
  await openSample(app, 'two-pets', { purchase: 'lifetime' });
  await pressButtons(app, 'Packet options', 'Save as template');
};

const openTemplates = async (app) => {
  await app.pressTab('Settings');
  await app.pressButton(/^Templates/);
};

export const proScenes = {
  'upgrade-offer': pressAtFreeLimit('succeed'),
  'upgrade-loading': pressAtFreeLimit('delay'),
  'upgrade-unavailable': pressAtFreeLimit('offline'),
  'upgrade-pending': pressAtFreeLimit('pending', 'Buy'),
  'upgrade-nothing-to-restore': pressAtFreeLimit('succeed', 'Restore purchases'),
  'upgrade-success': pressAtFreeLimit('succeed', 'Buy'),
  'upgrade-subscriber': pressInSettings({ purchase: 'yearly' }, 'Manage plan'),
  'upgrade-paid-limit': async (app) => {
    const packets = Array.from({ length: 100 }, (_, index) =>
      buildPacket({ id: `packet-${index}` }),
    );
    await app.launchApp({ purchase: 'lifetime' });
    await app.restoreBackup(await createBackupBytes({ packets }));
    await app.pressButton('New packet');
  },
  'settings-free': pressInSettings(),
  'settings-pro': pressInSettings({ purchase: 'lifetime' }),
  'templates-empty': pressInSettings({ purchase: 'lifetime' }, /^Templates/),
  'templates-name': nameTemplate,
  'templates-filled': async (app) => {
    await nameTemplate(app);
    await pressButtons(app, 'Save', 'Back');
    await openTemplates(app);
  },
  'templates-overflowing': async (app) => {
    await restoreOverflowBackup(app);
    await openTemplates(app);
  },
};
