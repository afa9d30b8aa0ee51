import { expect, test } from '@playwright/test';

import { printHtmlToPdf, readPdfPages } from '../../dev/pdf';
import { PAGE_MARGIN_POINTS, PAPER_SIZES } from '../../src/config/paper';
import { MEDICATION_CAUTION, SECTION_LABELS } from '../../src/domain/labels';
import { HEADINGS } from '../../src/summary/layouts';
import { LAYOUTS } from '../../src/validation/settings';
import { readPdfLayout } from '../support/pdfLayout';
import { readSamplePacket, readSamplePhotos, SAMPLE_NAMES } from '../support/samples';
import { buildLongestPacket, renderPacketHtml } from '../support/summaryFixtures';

const HEADING_TEXTS = [...Object.values(SECTION_LABELS), ...Object.values(HEADINGS)];
const ROUNDING_POINTS = 1;
// A wide letter that the summary's own wording never uses, so its occurrences can be counted.
const FILLER_LETTER = 'Ж';

const renderSampleHtml = (name, layout, options) =>
  renderPacketHtml(readSamplePacket(name), layout, { photos: readSamplePhotos(name), ...options });

const countFillerLetters = (text) => text.split(FILLER_LETTER).length - 1;

const isInsideMargins = ({ left, right, baseline }, { width, height }) =>
  Math.min(left, width - right, baseline, height - baseline) >=
  PAGE_MARGIN_POINTS - ROUNDING_POINTS;

const isStrandedHeading = (run, { textRuns }) =>
  HEADING_TEXTS.includes(run.text) &&
  textRuns.slice(textRuns.indexOf(run) + 1).every(({ text }) => text === MEDICATION_CAUTION);

const listPageFaults = (page) => [
  ...(page.textRuns.length === 0 ? ['is blank'] : []),
  ...page.textRuns.filter((run) => !isInsideMargins(run, page)).map(({ text }) => `cuts "${text}"`),
  ...page.textRuns
    .filter((run) => isStrandedHeading(run, page))
    .map(({ text }) => `ends with "${text}"`),
];

const listFaults = (pages) =>
  pages.flatMap((page, index) => listPageFaults(page).map((fault) => `Page ${index + 1} ${fault}`));

for (const paperSize of Object.keys(PAPER_SIZES)) {
  test.describe(`on ${paperSize}`, () => {
    const printPages = async (browser, html) =>
      readPdfLayout(await printHtmlToPdf(browser, html, paperSize));

    for (const [layout, maxPageCount] of Object.entries({ basic: 2, compact: 1, dayByDay: 6 })) {
      test(`two-pets in ${layout} has a page count of at most ${maxPageCount}`, async ({
        browser,
      }) => {
        const pages = await printPages(browser, renderSampleHtml('two-pets', layout));

        expect(pages.length).toBeLessThanOrEqual(maxPageCount);
      });
    }

    for (const layout of LAYOUTS) {
      test(`the samples in ${layout} have no blank page, cut text or stranded heading`, async ({
        browser,
      }) => {
        for (const name of SAMPLE_NAMES) {
          const pages = await printPages(browser, renderSampleHtml(name, layout));

          expect(listFaults(pages), name).toEqual([]);
        }
      });

      test(`the longest packet in ${layout} has no blank page, cut text or stranded heading`, async ({
        browser,
      }) => {
        const html = renderPacketHtml(buildLongestPacket('Give it slowly, with water. '), layout);

        expect(listFaults(await printPages(browser, html))).toEqual([]);
      });
    }
  });
}

for (const layout of LAYOUTS) {
  test.describe(layout, () => {
    const readWeekendText = async (browser, options) => {
      const html = renderSampleHtml('weekend', layout, options);
      return (await readPdfPages(await printHtmlToPdf(browser, html, 'letter'))).join('\n');
    };

    test('sets no text smaller than 9 pt', async ({ browser }) => {
      const pdfBytes = await printHtmlToPdf(browser, renderSampleHtml('two-pets', layout), 'a4');
      const textRuns = (await readPdfLayout(pdfBytes)).flatMap((page) => page.textRuns);

      expect(Math.min(...textRuns.map(({ fontSize }) => fontSize))).toBeCloseTo(9, 1);
    });

    test('prints every letter of the longest unbroken texts inside the margins', async ({
      browser,
    }) => {
      const html = renderPacketHtml(buildLongestPacket(FILLER_LETTER), layout);
      const pages = await readPdfLayout(await printHtmlToPdf(browser, html, 'a4'));
      const visibleText = pages
        .flatMap((page) => page.textRuns.filter((run) => isInsideMargins(run, page)))
        .map(({ text }) => text)
        .join('');

      expect(countFillerLetters(visibleText)).toBe(countFillerLetters(html.split('<body>')[1]));
    });

    test('holds no sensitive note by default', async ({ browser }) => {
      expect(await readWeekendText(browser)).not.toMatch(/4821|7093/);
    });

    test('holds the sensitive note when includeSensitive is on', async ({ browser }) => {
      expect(await readWeekendText(browser, { includeSensitive: true })).toContain(
        'Lockbox 4821. Alarm 7093, then OFF.',
      );
    });
  });
}
