import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { PRODUCT_IDS } from '../../src/config/products';
import { crypto } from '../../src/services/crypto';
import { createFakeBilling } from '../fakeBilling';
import { simulateFullDisk } from '../fullDisk';
import { importSamples } from '../importSamples';
import { downloadSample } from '../sampleAssets';
import { browserFileSystem } from './browserFileSystem';
import BrowserHtmlView from './BrowserHtmlView';
import { browserLocale } from './browserLocale';
import { browserDocumentPicker, createBrowserPhotoPicker } from './browserPickers';
import { browserPrinting, browserSharing } from './browserSharing';
import BrowserTimePicker from './BrowserTimePicker';
import { parseUrlSwitches } from './urlSwitches';

const createRunningClock = (startTime = new Date()) => {
  const offsetMilliseconds = startTime.getTime() - Date.now();
  return { getNow: () => new Date(Date.now() + offsetMilliseconds) };
};

const fetchSampleBytes = async (name) => {
  const response = await fetch(await downloadSample(name));
  return new Uint8Array(await response.arrayBuffer());
};

export const createBrowserServices = async (queryString) => {
  const switches = parseUrlSwitches(queryString);
  const clock = createRunningClock(switches.now);

  const billing = createFakeBilling({ keyValueStore: AsyncStorage, clock });
  if (switches.purchase) {
    await billing.purchase(PRODUCT_IDS[switches.purchase]);
  }
  billing.setMode(switches.billing);

  const services = {
    fileSystem: simulateFullDisk(browserFileSystem, () => switches.disk === 'full'),
    keyValueStore: AsyncStorage,
    crypto,
    clock,
    locale: browserLocale,
    printing: browserPrinting,
    sharing: browserSharing,
    photoPicker: createBrowserPhotoPicker({ isDenied: switches.photos === 'denied' }),
    documentPicker: browserDocumentPicker,
    network: { isConnected: async () => navigator.onLine },
    linking: {
      openUrl: (url) => Linking.openURL(url),
      openSettings: async () => window.alert('A phone opens its system settings here.'),
    },
    // A browser has neither temporary files nor a splash screen.
    cache: { clearTemporaryFiles: async () => {} },
    splashScreen: { hide: () => {} },
    billing,
    HtmlView: BrowserHtmlView,
    TimePicker: BrowserTimePicker,
  };

  if (switches.sample) {
    const archives = await Promise.all(switches.sample.map(fetchSampleBytes));
    // The unwrapped file system lets ?sample combine with ?disk=full.
    await importSamples({ ...services, fileSystem: browserFileSystem }, archives);
  }
  return services;
};
