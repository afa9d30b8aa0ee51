const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Only the markup tag creates one, so a string can never pass as markup. */
class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

const serializeValue = (value) => {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (value === undefined || value === null || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/**
 * The template tag that all summary HTML goes through. It escapes each interpolated value except
 * the results of other markup calls, joins arrays, and prints nothing for undefined, null or false.
 * It is not named html, because Prettier would then reformat white space inside the user's text.
 */
export const markup = (literals, ...values) =>
  new Markup(
    values.reduce(
      (source, value, index) => source + serializeValue(value) + literals[index + 1],
      literals[0],
    ),
  );
