const REFERENCE_KEYS = ['id', 'petId', 'photoPath'];
const LINE_BREAK = /\r\n?|[\u2028\u2029]/g;
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Without isolation, a right-to-left name reorders the dose or the time that stands next to it. */
const isolateDirection = (line) =>
  RIGHT_TO_LEFT_CHARACTER.test(line)
    ? `${FIRST_STRONG_ISOLATE}${line}${POP_DIRECTIONAL_ISOLATE}`
    : line;

/**
 * Changes only what is invisible: outer white space, runs of blank lines, which could fill a page,
 * and direction controls, which pasted text often carries.
 */
export const normalizeText = (text) =>
  text
    .replace(DIRECTION_CONTROLS, '')
    .replace(LINE_BREAK, '\n')
    .replace(/\n\s*\n/g, '\n\n')
    .trim()
    .split('\n')
    .map(isolateDirection)
    .join('\n');

/** Applies normalizeText to every string in value, at any depth, except references. */
export const normalizeRecordText = (value) => {
  if (typeof value === 'string') {
    return normalizeText(value);
  }
  if (Array.isArray(value)) {
    return value.map(normalizeRecordText);
  }
  if (value && typeof value === 'object') {
    return Object.fromEntries(
      Object.entries(value).map(([key, child]) => [
        key,
        REFERENCE_KEYS.includes(key) ? child : normalizeRecordText(child),
      ]),
    );
  }
  return value;
};
