// A summary has no script to measure text with, so its layout relies on these estimates.
import { SECTION_LABELS } from '../domain/labels';

const DEFAULT_LINE_LENGTH = 50;
const MAX_VISIT_NOTE_LINES = 4;

export const estimateLineCount = (text = '', lineLength = DEFAULT_LINE_LENGTH) =>
  text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / lineLength)), 0);

export const estimateParagraphLines = (paragraphs) =>
  paragraphs.reduce((count, { text }) => count + estimateLineCount(text), 0);

/** A long note is printed once, with the visits, and each day's checklist refers to it. */
export const abridgeVisitNote = (note) =>
  estimateLineCount(note) > MAX_VISIT_NOTE_LINES
    ? `See its tasks under ${SECTION_LABELS.visitWindows}`
    : note;
