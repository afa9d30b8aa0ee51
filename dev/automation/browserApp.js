import { Buffer } from 'node:buffer';

const DEFAULT_NOW = '2027-03-07T18:40';
const TRANSITION_MS = 600;

/** Drives the dev entry in a Playwright page as a user would: by roles, labels and visible text. */
export const createBrowserApp = (page) => {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const getText = (text) => page.getByText(text).filter({ visible: true }).last();

  const pressButton = (name) => getControl('button', name).click();
  const pressCheckbox = (name) => getControl('checkbox', name).click();
  const pressTab = (name) => getControl('tab', name).click();
  const pressPicker = (label) => pressButton(new RegExp(`^${label}: `));

  const chooseFile = async (buttonName, bytes, name = 'backup.zip') => {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(buttonName);
    await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) });
  };

  const openBackupScreen = async () => {
    await pressTab('Settings');
    await pressButton(/^Backup & Restore/);
  };

  return {
    page,
    getControl,
    getText,
    pressButton,
    pressCheckbox,
    pressTab,
    pressPicker,
    chooseFile,
    openBackupScreen,
    pressRadio: (name) => getControl('radio', name).click(),
    pressSwitch: (name) => getControl('switch', name).click(),
    waitForTransitions: () => page.waitForTimeout(TRANSITION_MS),
    waitForText: (text) => getText(text).waitFor(),
    openPacket: (title) => pressButton(new RegExp(`^${title}`)),

    /** switches are the dev entry's URL switches, such as { sample: 'two-pets' }. */
    launchApp: async (switches) => {
      await page.goto(`/?${new URLSearchParams({ now: DEFAULT_NOW, ...switches })}`);
      await page.getByRole('heading').first().waitFor();
    },

    fillFields: async (textsByLabel) => {
      for (const [label, text] of Object.entries(textsByLabel)) {
        await getControl('textbox', label).fill(text);
      }
    },

    saveForm: async () => {
      await pressButton('Save');
      await getControl('button', 'Save').waitFor({ state: 'detached' });
    },

    /** Completes the open time picker with an HH:mm time. */
    pickTime: async (time) => {
      await page.getByLabel('Time', { exact: true }).fill(time);
      await pressButton('Done');
      await page.getByLabel('Time', { exact: true }).waitFor({ state: 'detached' });
    },

    restoreBackup: async (bytes) => {
      await openBackupScreen();
      await chooseFile('Restore', bytes);
      await pressButton('Replace all');
      await pressButton('Done');
      await pressButton('Back');
      await pressTab('Active');
    },
  };
};
