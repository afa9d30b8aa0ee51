// Launches the whole App over fake services, with Jest's fake timers.
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import App from '../../../App';
import { createBackupBytes } from '../../../dev/automation/backupBytes';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { openStorage } from '../../../dev/fakes/openStorage';
import { importSamples } from '../../../dev/importSamples';
import { PRODUCT_IDS } from '../../../src/config/products';
import { readSampleBytes } from '../../support/samples';

const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1133, height: 744 };
export const NARROW_TABLET = { width: 744, height: 1133 };

const SETTLE_MS = 600;
const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets pending promises finish, then the transitions and debounces that they start. */
export const settleApp = async () => {
  await advanceTime(0);
  await advanceTime(SETTLE_MS);
};

export const resizeWindow = (size) => {
  const metrics = { scale: 2, fontScale: 1, ...size };
  return act(async () => Dimensions.set({ window: metrics, screen: metrics }));
};

export const setAppState = async (appState) => {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
  await settleApp();
};

const renderApp = async (services) => {
  render(<App services={services} />);
  await settleApp();
};

/** samples are names in dev/samples; purchase is a key of PRODUCT_IDS. Returns the services. */
export const launchApp = async ({
  samples = [],
  packets = [],
  purchase,
  windowSize = PHONE,
} = {}) => {
  const services = createFakeServices();
  jest.useRealTimers();
  const archives = samples.map(readSampleBytes);
  if (packets.length > 0) {
    archives.push(await createBackupBytes({ packets }));
  }
  await importSamples(services, archives);
  if (purchase) {
    await services.billing.purchase(PRODUCT_IDS[purchase]);
  }
  jest.useFakeTimers();

  await resizeWindow(windowSize);
  await renderApp(services);
  return services;
};

export const relaunchApp = async (services) => {
  screen.unmount();
  await renderApp(services);
};

/** Reads every packet from the disk, as the next launch would. */
export const readStoredPackets = async ({ fileSystem }) => {
  const { store } = await openStorage(fileSystem);
  return Promise.all(store.getState().packetRows.map(({ id }) => store.readPacket(id)));
};

export const readStoredPacket = async (services) => (await readStoredPackets(services))[0];
