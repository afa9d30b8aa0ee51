import { zipSync } from 'fflate';

import { writeZip } from './zipWriter';
import { openStorage } from '../../dev/fakes/openStorage';
import { buildArchive, getRefusalCode } from '../../test/support/backupFixture';

const ORIGINAL_SIZE_FIELD_OFFSET = 24;

const listEmptyEntries = (count) =>
  Array.from({ length: count }, (_, index) => [`photos/${index}.jpg`, new Uint8Array()]);

describe('reading', () => {
  test('refuses a file over 100 MB without reading it', async () => {
    const { backups } = await openStorage();
    const file = { size: 100_000_001, readBytes: jest.fn() };

    await expect(backups.readBackup(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('refuses an archive by its declared unpacked size, before any entry is read', async () => {
    // Reading this manifest would give the code 'corrupt'.
    const bytes = Buffer.from(zipSync({ 'manifest.json': new Uint8Array(1) }, { level: 0 }));
    bytes.writeUInt32LE(100_000_001, bytes.indexOf('PK\x01\x02') + ORIGINAL_SIZE_FIELD_OFFSET);

    expect(await getRefusalCode(bytes)).toBe('tooLarge');
  });

  test.each([
    [10_000, undefined],
    [10_001, 'tooManyEntries'],
  ])('%i entries give the refusal code %s', async (entryCount, expectedCode) => {
    const entries = Object.fromEntries(listEmptyEntries(entryCount - 2));

    expect(await getRefusalCode(buildArchive({ entries }))).toBe(expectedCode);
  });
});

describe('writing', () => {
  const writeEntries = (entries) => writeZip(new Map(entries), () => {});

  test('refuses 10,001 entries', async () => {
    await expect(writeEntries(listEmptyEntries(10_001))).rejects.toMatchObject({
      code: 'tooManyEntries',
    });
  });

  test('refuses entries that exceed 100 MB only with their zip headers', async () => {
    const entries = [['data.json', new Uint8Array(99_999_990)]];

    await expect(writeEntries(entries)).rejects.toMatchObject({ code: 'tooLarge' });
  });
});
