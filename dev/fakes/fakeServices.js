import { createFakeBilling } from '../fakeBilling';
import { createFakeClock } from './fakeClock';
import { createFakeFileSystem } from './fakeFileSystem';
import FakeHtmlView from './FakeHtmlView';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import FakeTimePicker from './FakeTimePicker';
import { nodeCrypto } from './nodeCrypto';

const US_LOCALE = {
  languageTag: 'en-US',
  regionCode: 'US',
  uses24HourClock: false,
  firstWeekday: 7,
};

/**
 * Returns a whole `services` object for Jest. Whatever leaves the app is a jest.fn(): a test reads
 * its calls, and sets its next result with mockResolvedValueOnce() or mockRejectedValueOnce().
 * By default the user cancels each picker, and a "pdf" is the { html, paperSize } it was made from.
 */
export const createFakeServices = ({
  keyValueStore = createFakeKeyValueStore(),
  clock = createFakeClock('2027-03-07T18:40:00'),
  ...overrides
} = {}) => ({
  fileSystem: createFakeFileSystem(),
  keyValueStore,
  crypto: nodeCrypto,
  clock,
  locale: { getLocale: () => US_LOCALE },
  printing: { createPdf: jest.fn(async ({ html, paperSize }) => ({ html, paperSize })) },
  sharing: {
    sharePdf: jest.fn().mockResolvedValue(),
    shareFile: jest.fn().mockResolvedValue(),
    shareMessage: jest.fn().mockResolvedValue(),
    saveToDirectory: jest.fn().mockResolvedValue(true),
  },
  cache: { clearTemporaryFiles: jest.fn().mockResolvedValue() },
  photoPicker: {
    pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    recoverPendingPhoto: jest.fn().mockResolvedValue(null),
  },
  documentPicker: { pickFile: jest.fn().mockResolvedValue(null) },
  network: { isConnected: jest.fn().mockResolvedValue(true) },
  linking: {
    openUrl: jest.fn().mockResolvedValue(),
    openSettings: jest.fn().mockResolvedValue(),
  },
  splashScreen: { hide: jest.fn() },
  billing: createFakeBilling({ keyValueStore, clock }),
  HtmlView: FakeHtmlView,
  TimePicker: FakeTimePicker,
  ...overrides,
});

/** Returns what documentPicker.pickFile() resolves to for a file with these bytes. */
export const createPickedFile = (bytes, name = 'backup.zip') => ({
  name,
  size: bytes.length,
  readBytes: async () => bytes,
});
