// Imports a backup into an empty in-memory store, and writes each packet as a .pdf and a .txt.
import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { BackupError, getBackupErrorMessage } from '../../src/backup/backupError';
import { listPacketWarnings } from '../../src/domain/warnings';
import {
  buildExportFileName,
  buildSummary,
  getPaperSize,
  loadPhotos,
  renderSummaryHtml,
  renderSummaryText,
} from '../../src/summary';
import { createFormatter } from '../../src/utils/formatter';
import { LAYOUTS } from '../../src/validation/settings';
import { launchChromium } from '../chromium';
import { openStorage } from '../fakes/openStorage';
import { printHtmlToPdf } from '../pdf';

const USAGE =
  'Usage: npm run render -- BACKUP --output-directory DIR ' +
  `[--layout ${LAYOUTS.join('|')}] [--locale en-US] [--include-sensitive]`;

const parseLocale = (languageTag) => {
  try {
    return new Intl.Locale(languageTag);
  } catch (cause) {
    throw new Error(`Invalid --locale ${languageTag}, expected a tag such as en-US`, { cause });
  }
};

const parseOptions = () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string' },
      layout: { type: 'string', default: 'basic' },
      locale: { type: 'string', default: 'en-US' },
      'include-sensitive': { type: 'boolean', default: false },
    },
  });
  if (positionals.length !== 1 || !values['output-directory']) {
    throw new Error(USAGE);
  }
  if (!LAYOUTS.includes(values.layout)) {
    throw new Error(`Unsupported --layout ${values.layout}, expected one of ${LAYOUTS.join(', ')}`);
  }
  const locale = parseLocale(values.locale);
  return {
    backupPath: positionals[0],
    outputDirectory: values['output-directory'],
    layout: values.layout,
    includeSensitive: values['include-sensitive'],
    formatter: createFormatter({ languageTag: locale.toString() }),
    paperSize: getPaperSize(locale.maximize().region),
  };
};

const importBackupFile = async (backupPath) => {
  const { store, backups } = await openStorage();
  const backup = await backups.readBackup({
    size: (await stat(backupPath)).size,
    readBytes: async () => new Uint8Array(await readFile(backupPath)),
  });
  const { skippedRecords } = await backups.importBackup(backup, { tier: 'pro' });
  return { store, skippedRecords };
};

/** Numbers a repeated name. Case is ignored, as it is by the macOS and Windows file systems. */
const reserveBaseName = (packet, usedBaseNames) => {
  const { name } = path.parse(buildExportFileName(packet, 'pdf'));
  let baseName = name;
  for (let number = 2; usedBaseNames.has(baseName.toLowerCase()); number += 1) {
    baseName = `${name} (${number})`;
  }
  usedBaseNames.add(baseName.toLowerCase());
  return baseName;
};

const writeSummaryFiles = async (packet, basePath, { store, browser, options }) => {
  const { layout, includeSensitive, formatter, paperSize } = options;
  const summary = buildSummary(packet, {
    includeSensitive,
    formatter,
    preparedAt: new Date().toISOString(),
    photos: await loadPhotos(packet, store.readPhotoBase64),
  });
  const pdfBytes = await printHtmlToPdf(browser, renderSummaryHtml(summary, layout), paperSize);
  await writeFile(`${basePath}.pdf`, pdfBytes);
  await writeFile(`${basePath}.txt`, renderSummaryText(summary, layout));
};

const renderBackup = async () => {
  const options = parseOptions();
  const { store, skippedRecords } = await importBackupFile(options.backupPath);
  skippedRecords.forEach(({ name, reason }) => console.log(`Skipped ${name}: ${reason}`));

  const { packetRows } = store.getState();
  const usedBaseNames = new Set();
  let warningCount = 0;
  await mkdir(options.outputDirectory, { recursive: true });
  const browser = await launchChromium();
  try {
    for (const { id } of packetRows) {
      const packet = await store.readPacket(id);
      const basePath = path.join(options.outputDirectory, reserveBaseName(packet, usedBaseNames));
      await writeSummaryFiles(packet, basePath, { store, browser, options });
      console.log(`Wrote ${basePath}.pdf and .txt`);

      const warnings = listPacketWarnings(packet, options.formatter);
      warnings.forEach(({ message }) => console.log(`  Warning: ${message}`));
      warningCount += warnings.length;
    }
  } finally {
    await browser.close();
  }
  console.log(
    JSON.stringify({
      packetCount: packetRows.length,
      skippedCount: skippedRecords.length,
      warningCount,
    }),
  );
};

renderBackup().catch((error) => {
  console.error(error instanceof BackupError ? getBackupErrorMessage(error) : error.message);
  process.exitCode = 1;
});
