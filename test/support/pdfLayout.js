import { getDocumentProxy } from 'unpdf';

const readPageLayout = async (page) => {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const textRuns = items
    .filter(({ str }) => str.trim())
    .map(({ str, width: runWidth, transform: [, , , fontSize, left, baseline] }) => ({
      text: str,
      fontSize,
      left,
      right: left + runWidth,
      baseline,
    }));
  return { width, height, textRuns };
};

/** Returns each page's size and text runs, in points from its bottom left corner. */
export const readPdfLayout = async (bytes) => {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) =>
      readPageLayout(await pdf.getPage(index + 1)),
    ),
  );
};
