import { THREE_SAMPLES } from './steps';
import { editSample, readSampleBytes } from '../../../test/support/samples';
import { blockFileSystem, corruptFiles } from '../../automation/storeFaults';

const openBackupScreen = async (app) => {
  await app.launchApp({ sample: THREE_SAMPLES });
  await app.openBackupScreen();
};

const launchWithCorruptIndex = async (app) => {
  await app.launchApp({ sample: THREE_SAMPLES });
  await corruptFiles(app.page, '/index.');
  await app.launchApp();
};

export const backupScenes = {
  'backup-idle': openBackupScreen,
  'backup-progress': async (app) => {
    await openBackupScreen(app);
    await blockFileSystem(app.page);
    await app.pressButton('Create backup');
  },
  'backup-created': async (app) => {
    await openBackupScreen(app);
    await app.pressButton('Create backup');
    await app.getControl('heading', 'Backup created').waitFor();
  },
  'backup-restore-confirmation': async (app) => {
    await openBackupScreen(app);
    await app.chooseFile('Restore', readSampleBytes('berlin'));
    await app.waitForText('Replace all data?');
  },
  'backup-import-result': async (app) => {
    await openBackupScreen(app);
    await app.chooseFile('Import', editSample('weekend', 'data.json', '25 mg', ''));
    await app.waitForText('Import finished');
  },
  'backup-corrupt': async (app) => {
    await openBackupScreen(app);
    await app.chooseFile('Restore', readSampleBytes('checksum-mismatch'));
    await app.waitForText('This backup is corrupt');
  },
  'recovery-choice': launchWithCorruptIndex,
  'recovery-result': async (app) => {
    await launchWithCorruptIndex(app);
    await app.pressButton('Recover readable packets');
    await app.waitForText('Recovery finished');
  },
};
