import { abridgeVisitNote, estimateLineCount } from '../textLength';

// A card of this many one-line rows still fits on a page.
const MAX_CARD_LINES = 26;
const PET_COLUMN_LENGTH = 12;

const estimateRowLines = ({ label, title, amount, reminder }) =>
  Math.max(
    estimateLineCount(label, PET_COLUMN_LENGTH),
    estimateLineCount([title, amount, reminder].join(' ')),
  );

const estimateHeadingLines = ({ note }) => estimateLineCount(abridgeVisitNote(note));

const estimateGroupLines = (group) =>
  group.rows.reduce((count, row) => count + estimateRowLines(row), estimateHeadingLines(group));

/** Splits items, in order, into at least one chunk of at most maxLines lines each. */
const chunkByLines = (items, estimateLines, maxLines) => {
  const chunks = [[]];
  let usedLines = 0;
  for (const item of items) {
    const itemLines = estimateLines(item);
    if (usedLines > 0 && usedLines + itemLines > maxLines) {
      chunks.push([]);
      usedLines = 0;
    }
    chunks.at(-1).push(item);
    usedLines += itemLines;
  }
  return chunks;
};

const splitGroup = (group) =>
  chunkByLines(group.rows, estimateRowLines, MAX_CARD_LINES - estimateHeadingLines(group)).map(
    (rows) => ({ ...group, rows }),
  );

/**
 * Splits a day's groups into cards that each fit on a page, so that no task is printed on a page
 * without its date and its visit.
 */
export const splitIntoCards = (groups) =>
  chunkByLines(groups.flatMap(splitGroup), estimateGroupLines, MAX_CARD_LINES);
