const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const NUMBER_WITH_SEPARATORS = /\+? ?\d[\d\s().\-/\u2010-\u2015\u2212\u30fc]*/g;
const TRUNK_PREFIX_AFTER_COUNTRY_CODE = /^((?:\+|00) ?\d{1,3}\)?[\s.-]*)\(0\)/;
const TRAILING_BRACKET = /\([^()]*\)?\D*$/;
const OPENING_HOURS = / (24\/7|\d{1,2} ?(h|hrs?|hours?|am|pm))\b/gi;
const VANITY_LETTERS = /\d-[a-z]/i;
const MIN_FULL_NUMBER_DIGITS = 7;
// As in the country and area code '0049 33203'.
const MAX_PREFIX_DIGITS = 9;

// Both Arabic-Indic digit blocks start at a multiple of 16.
const toAsciiDigits = (text) =>
  text.normalize('NFKC').replace(ARABIC_INDIC_DIGIT, (digit) => digit.charCodeAt(0) % 16);

const countDigits = (text) => text.replace(/\D/g, '').length;

const isFullNumber = (text) => countDigits(text) >= MIN_FULL_NUMBER_DIGITS;

/** A slash separates either two numbers or, as in '030 / 23125 202', an area code from the rest. */
const splitAlternatives = (text) => {
  const parts = text.split('/');
  return countDigits(parts[0]) > MAX_PREFIX_DIGITS || parts.every(isFullNumber) ? parts : [text];
};

/** Removes a bracket that follows a full number, such as the opening hours '(9-5)'. */
const removeBracketedRemark = (text) => {
  const number = text.replace(TRAILING_BRACKET, '');
  return isFullNumber(number) ? number : text;
};

/**
 * Returns the tel: URL of the first number in phone, or null if it has none to dial. An extension,
 * a remark or a second number is left out, since its digits would dial someone else.
 */
export const buildTelUrl = (phone) => {
  const text = toAsciiDigits(phone);
  const numbers = (text.replace(OPENING_HOURS, ',').match(NUMBER_WITH_SEPARATORS) ?? []).flatMap(
    splitAlternatives,
  );
  const shortNumber = VANITY_LETTERS.test(text) ? undefined : numbers[0];
  const number = numbers.find(isFullNumber) ?? shortNumber;
  if (!number) {
    return null;
  }
  const dialString = removeBracketedRemark(number)
    .trim()
    .replace(TRUNK_PREFIX_AFTER_COUNTRY_CODE, '$1')
    .replace(/[^+\d]/g, '');
  return `tel:${dialString}`;
};
