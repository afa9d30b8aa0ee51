import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { openStorage } from '../../dev/fakes/openStorage';
import { readPdfLayout } from '../support/pdfLayout';
import { getSamplePath } from '../support/samples';

const getOutputPath = (...segments) => test.info().outputPath('output', ...segments);

const runRender = (backupPath, ...options) =>
  spawnSync(
    'npm',
    [
      'run',
      '--silent',
      'render',
      '--',
      backupPath,
      '--output-directory',
      getOutputPath(),
      ...options,
    ],
    { encoding: 'utf8' },
  );

test('prints the counts as its last line', () => {
  const { stdout } = runRender(getSamplePath('two-pets'));

  expect(stdout.trim().split('\n').at(-1)).toBe(
    '{"packetCount":1,"skippedCount":0,"warningCount":1}',
  );
});

test('writes separate files for packets with equal titles', async () => {
  const { packets, backups } = await openStorage();
  await packets.createPacket({ title: 'Köln/Bonn' }, { tier: 'free' });
  await packets.createPacket({ title: 'Köln/Bonn' }, { tier: 'free' });
  const backupPath = test.info().outputPath('backup.zip');
  writeFileSync(backupPath, (await backups.createBackup()).bytes);

  runRender(backupPath);

  expect(readdirSync(getOutputPath()).sort()).toEqual([
    'Köln-Bonn (2).pdf',
    'Köln-Bonn (2).txt',
    'Köln-Bonn.pdf',
    'Köln-Bonn.txt',
  ]);
});

for (const [locale, expectedWidth] of Object.entries({ 'en-US': 612, 'de-DE': 595 })) {
  test(`prints pages ${expectedWidth} points wide for ${locale}`, async () => {
    runRender(getSamplePath('berlin'), '--locale', locale);
    const [page] = await readPdfLayout(readFileSync(getOutputPath('Herbstferien Köln-Bonn.pdf')));

    expect(Math.round(page.width)).toBe(expectedWidth);
  });
}

test('renders the layout that is asked for', () => {
  runRender(getSamplePath('weekend'), '--layout', 'dayByDay');

  expect(readFileSync(getOutputPath('Weekend trip.txt'), 'utf8')).toContain('Day 3 of 3');
});

test('leaves out sensitive notes by default', () => {
  runRender(getSamplePath('weekend'));

  expect(readFileSync(getOutputPath('Weekend trip.txt'), 'utf8')).not.toContain('4821');
});

test('writes sensitive notes with --include-sensitive', () => {
  runRender(getSamplePath('weekend'), '--include-sensitive');

  expect(readFileSync(getOutputPath('Weekend trip.txt'), 'utf8')).toContain('4821');
});

test('refuses a corrupt backup with the user’s message, and writes nothing', () => {
  const result = runRender(getSamplePath('checksum-mismatch'));

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('This backup is corrupt'),
  });
  expect(existsSync(getOutputPath())).toBe(false);
});

test('refuses an unknown layout', () => {
  expect(runRender(getSamplePath('weekend'), '--layout', 'poster')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Unsupported --layout poster'),
  });
});
