import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { cache } from './cache';
import { createSharing } from './sharing';
import {
  clearMockFileSystem,
  createMockFile,
  simulateShortWrite,
} from '../../test/support/expoFileSystem';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT_FILE = {
  bytes: Uint8Array.of(72, 105),
  fileName: 'Weekend trip.txt',
  mimeType: 'text/plain',
};

const getSharedFile = (callIndex = 0) => new File(shareAsync.mock.calls[callIndex][0]);

const createPdf = () => ({ uri: createMockFile(Paths.cache, 'Print/1f3a.pdf', '%PDF').uri });

beforeAll(() => {
  // A phone percent-encodes the new name in the file's URI; the package's mock does not.
  const { rename } = File.prototype;
  jest.spyOn(File.prototype, 'rename').mockImplementation(function renameEncoded(name) {
    rename.call(this, encodeURIComponent(name));
  });
});

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockReset();
  clearMockFileSystem();
});

describe('sharePdf', () => {
  test('shares the printed file', async () => {
    await createSharing().sharePdf({ pdf: createPdf(), fileName: 'Weekend trip.pdf' });

    expect(await getSharedFile().text()).toBe('%PDF');
  });

  test('replaces the generated name with fileName', async () => {
    await createSharing().sharePdf({ pdf: createPdf(), fileName: 'Weekend trip.pdf' });

    expect(getSharedFile().name).toBe('Weekend trip.pdf');
  });

  test('passes the PDF type and the iPad anchor', async () => {
    const anchor = { x: 400, y: 1100, width: 180, height: 48 };

    await createSharing().sharePdf({ pdf: createPdf(), fileName: 'Trip.pdf', anchor });

    expect(shareAsync.mock.lastCall[1]).toEqual({
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      anchor,
    });
  });
});

describe('shareFile', () => {
  test('leaves the bytes readable after the sheet closes', async () => {
    await createSharing().shareFile(TEXT_FILE);

    expect(await getSharedFile().text()).toBe('Hi');
  });

  test('writes where clearTemporaryFiles deletes', async () => {
    await createSharing().shareFile(TEXT_FILE);

    await cache.clearTemporaryFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  test.each([
    ['text/plain', 'public.plain-text'],
    ['application/zip', 'public.zip-archive'],
  ])('passes %s with the UTI %s', async (mimeType, UTI) => {
    await createSharing().shareFile({ ...TEXT_FILE, mimeType });

    expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType, UTI });
  });

  test('encodes every reserved character of fileName in the URI', async () => {
    await createSharing().shareFile({ ...TEXT_FILE, fileName: '[#2] 100%?.txt' });

    expect(shareAsync.mock.lastCall[0].split('/').at(-1)).toBe('%5B%232%5D%20100%25%3F.txt');
  });

  test('does not overwrite an earlier export of the same name', async () => {
    const sharing = createSharing();
    await sharing.shareFile(TEXT_FILE);

    await sharing.shareFile({ ...TEXT_FILE, bytes: Uint8Array.of(52, 56, 50, 49) });

    expect(await getSharedFile(0).text()).toBe('Hi');
  });

  test('opens no sheet after a short write', async () => {
    simulateShortWrite();

    await expect(createSharing().shareFile(TEXT_FILE)).rejects.toThrow('Short write');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('shareMessage', () => {
  test('shares the text as a message', () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    createSharing().shareMessage({ message: 'Feed Miso' });

    expect(share).toHaveBeenLastCalledWith({ message: 'Feed Miso' });
  });

  test('blocks a second share although the system resolves at once', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const sharing = createSharing();

    sharing.shareMessage({ message: 'Hi' });
    await jest.advanceTimersByTimeAsync(300);

    await expect(sharing.shareMessage({ message: 'Hi' })).rejects.toThrow('still in progress');
  });

  test('rejects if the sheet cannot open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

    await expect(createSharing().shareMessage({ message: 'Hi' })).rejects.toThrow('No activity');
  });

  test('resolves although the system never reports a result', async () => {
    jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));

    const result = createSharing().shareMessage({ message: 'Hi' });
    jest.runOnlyPendingTimers();

    await expect(result).resolves.toBeUndefined();
  });
});

describe('concurrent shares', () => {
  test.each(['sharePdf', 'shareFile', 'shareMessage', 'saveToDirectory'])(
    '%s rejects while a sheet is open',
    async (methodName) => {
      const sharing = createSharing();
      shareAsync.mockReturnValue(new Promise(() => {}));
      sharing.shareFile(TEXT_FILE);

      await expect(sharing[methodName]({})).rejects.toThrow('Another share is still in progress');
    },
  );

  test('allows a retry after a failure', async () => {
    const sharing = createSharing();
    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await expect(sharing.shareFile(TEXT_FILE)).rejects.toThrow('No activity');

    await sharing.shareFile(TEXT_FILE);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });
});
