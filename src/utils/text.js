export const isBlank = (text) => !text || text.trim() === '';

/** formatCount(1, 'dose') is '1 dose'; formatCount(2, 'copy', 'copies') is '2 copies'. */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** formatList(['a', 'b', 'c']) is 'a, b and c'. */
export const formatList = (items) =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** Joins the truthy parts with a middle dot. */
export const joinDetails = (parts) => parts.filter(Boolean).join(' · ');
