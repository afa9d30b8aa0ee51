// Notations that are known to cause dosing errors. The dose itself is never rewritten.
const NOTATION_HINTS = [
  {
    pattern: /(^|[\s(~/–-])[.,]\d/,
    hint: 'Put a zero before the decimal point: “.5” is easily read as 5.',
  },
  {
    // Three digits after the separator are a thousands group, as in '1,000'.
    pattern: /\d[.,]\d?0(?!\d)/,
    hint: 'Leave out the zero at the end: “5.0” is easily read as 50.',
  },
  {
    pattern: /\d\s*i?u\b/i,
    hint: 'Write “units” in full: “2u” is easily read as 20.',
  },
  {
    pattern: /\d\s*[uµμ]g\b/i,
    hint: 'Write “micrograms” in full: “µg” is easily read as mg.',
  },
];

const ABBREVIATION_MEANINGS = {
  SID: 'once a day',
  QD: 'once a day',
  BID: 'twice a day',
  TID: 'three times a day',
  QID: 'four times a day',
  EOD: 'every other day',
  QOD: 'every other day',
  PRN: 'as needed',
  PO: 'by mouth',
};

export const listDoseHints = (dose) => {
  const words = dose
    .toUpperCase()
    .replaceAll('.', '')
    .split(/[\d\s,;/()]+/);
  return [
    ...NOTATION_HINTS.filter(({ pattern }) => pattern.test(dose)).map(({ hint }) => hint),
    ...Object.entries(ABBREVIATION_MEANINGS)
      .filter(([abbreviation]) => words.includes(abbreviation))
      .map(
        ([abbreviation, meaning]) =>
          `Your sitter may not know “${abbreviation}”. Write “${meaning}”.`,
      ),
  ];
};
