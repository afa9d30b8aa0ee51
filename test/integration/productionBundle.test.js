import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCli } from '../support/expoCli';

const EXPORT_TIMEOUT_MS = 900_000;
const EXPORT_OPTIONS = [
  '--platform=ios',
  '--platform=android',
  '--source-maps',
  '--no-bytecode',
  '--no-minify',
];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'petbrief-bundle-'));

const readOutputJson = (filePath) =>
  JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));

/** Lists the bundle's source files that match pattern. Paths start with "/" at the project root. */
const listSourcePaths = (platform, pattern) => {
  const { bundle: bundlePath } = readOutputJson('metadata.json').fileMetadata[platform];
  return readOutputJson(`${bundlePath}.map`).sources.filter((source) => pattern.test(source));
};

beforeAll(() => {
  runExpoCli(['export', ...EXPORT_OPTIONS, '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => {
  rmSync(outputDirectory, { recursive: true, force: true });
});

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  test('holds the store billing adapter', () => {
    expect(listSourcePaths(platform, /\/storeBilling/)).toEqual([
      '/src/services/billing/storeBilling.js',
    ]);
  });

  test('holds nothing from dev/ or test/', () => {
    expect(listSourcePaths(platform, /^\/(dev|test)\//)).toEqual([]);
  });

  test('holds no library of the browser stand-ins', () => {
    expect(listSourcePaths(platform, /\/node_modules\/(idb-keyval|react-native-web)\//)).toEqual(
      [],
    );
  });
});
