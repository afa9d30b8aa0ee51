import { extractText } from 'unpdf';

import { PAPER_SIZES } from '../src/config/paper';
import { addPageMargins } from '../src/summary/pageMargins';

const POINTS_PER_INCH = 72;

/** Prints summary HTML as Android does: in Chromium, with the margins added as CSS. */
export const printHtmlToPdf = async (browser, html, paperSize) => {
  const { width, height } = PAPER_SIZES[paperSize];
  const page = await browser.newPage();
  try {
    await page.setContent(addPageMargins(html));
    return await page.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
    });
  } finally {
    await page.close();
  }
};

/** Returns the text of each page. */
export const readPdfPages = async (bytes) => {
  // PDF.js detaches the buffer that it is given, so it gets a copy.
  const { text } = await extractText(new Uint8Array(bytes));
  return text;
};
