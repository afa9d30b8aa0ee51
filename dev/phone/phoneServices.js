import { File } from 'expo-file-system';
import { DevSettings } from 'react-native';

import { createDeviceServices } from '../../src/services/deviceServices';
import { BILLING_MODES, createFakeBilling } from '../fakeBilling';
import { simulateFullDisk } from '../fullDisk';
import { importSamples } from '../importSamples';
import { downloadSample, SAMPLE_NAMES } from '../sampleAssets';

const BILLING_MODE_KEY = 'dev.billingMode';
const SAMPLE_REQUEST_KEY = 'dev.sampleRequest';

const readSampleBytes = async (name) => new File(await downloadSample(name)).bytes();

/** The mode is stored, so that a launch with an offline or expired store can be tried. */
const createSwitchableBilling = async ({ keyValueStore, clock }) => {
  const storedMode = await keyValueStore.getItem(BILLING_MODE_KEY);
  const billing = createFakeBilling({ keyValueStore, clock, mode: storedMode ?? undefined });
  for (const mode of BILLING_MODES) {
    DevSettings.addMenuItem(`Billing: ${mode}`, () => {
      billing.setMode(mode);
      keyValueStore.setItem(BILLING_MODE_KEY, mode);
    });
  }
  return billing;
};

const createSwitchableFileSystem = ({ fileSystem }) => {
  let isDiskFull = false;
  DevSettings.addMenuItem('Disk: full', () => {
    isDiskFull = true;
  });
  DevSettings.addMenuItem('Disk: normal', () => {
    isDiskFull = false;
  });
  return simulateFullDisk(fileSystem, () => isDiskFull);
};

/** Samples are imported before App opens the store, so the menu item reloads the app. */
const setUpSampleImport = async (services) => {
  const { keyValueStore } = services;
  DevSettings.addMenuItem('Load samples into an empty app', async () => {
    await keyValueStore.setItem(SAMPLE_REQUEST_KEY, 'pending');
    DevSettings.reload();
  });

  if (await keyValueStore.getItem(SAMPLE_REQUEST_KEY)) {
    await keyValueStore.removeItem(SAMPLE_REQUEST_KEY);
    await importSamples(services, await Promise.all(SAMPLE_NAMES.map(readSampleBytes)));
  }
};

/** Returns the real adapters with the fake store, and adds the switches to the dev menu. */
export const createPhoneServices = async () => {
  const services = createDeviceServices();
  await setUpSampleImport(services);
  return {
    ...services,
    fileSystem: createSwitchableFileSystem(services),
    billing: await createSwitchableBilling(services),
  };
};
