const SEPARATORS = /[\\/|–—]/g;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} .,_()&'’-]/gu;
// An emoji's variation selector is a mark, and remains once the emoji is removed.
const DETACHED_MARKS = /(^|[ \d])\p{M}+/gu;
const OUTER_PUNCTUATION = /^[ .-]+|[ .-]+$/g;

/**
 * Reduces text to characters that are safe in a file name and a file URI on every platform. The
 * result has no path separator and no leading dot, and may be empty.
 */
export const sanitizeFileName = (text) =>
  text
    .normalize('NFC')
    .replace(SEPARATORS, '-')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(DETACHED_MARKS, '$1')
    .replace(/ +/g, ' ')
    .replace(OUTER_PUNCTUATION, '');
