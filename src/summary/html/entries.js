import { renderAvatar } from './avatars';
import { markup } from './template';
import { estimateParagraphLines } from '../textLength';

const MAX_UNBROKEN_LINES = 14;

const renderPhone = ({ text, url }) =>
  url ? markup`<a href="${url}">${text}</a>` : markup`<b>${text}</b>`;

export const renderPhones = (phones) =>
  phones.map((phone, index) => markup`<p>${index > 0 && 'or '}${renderPhone(phone)}</p>`);

/** A dose is as bold as its medication's name; an amount of food is not. */
export const renderItemName = ({ title, amount, isMedication }) => {
  const amountText = amount && `, ${amount}`;
  return isMedication ? markup`<b>${title}${amountText}</b>` : markup`<b>${title}</b>${amountText}`;
};

const renderParagraph = ({ label, text, isSecondary }) => {
  const labelMarkup = label && markup`<b>${label}:</b> `;
  return markup`<p class="paragraph ${isSecondary && 'secondary'}">${labelMarkup}${text}</p>`;
};

const renderTitle = (entry) => markup`
  <p class="entry-title">
    ${renderItemName(entry)}
    ${entry.details && markup`<span class="phrase secondary">${entry.details}</span>`}
    ${entry.badge && markup`<span class="badge small">${entry.badge}</span>`}
  </p>`;

/** Each phrase wraps as a whole, so a line never ends inside a time or a date. */
const renderPhrases = (phrases) =>
  phrases.map(
    (phrase, index) =>
      markup`<span class="phrase">${phrase}${index < phrases.length - 1 && ','}</span> `,
  );

const renderSchedule = ({ headline, subheadline = [], lines = [] }) => markup`
  <p><b class="headline">${renderPhrases(headline)}</b>${renderPhrases(subheadline)}</p>
  ${lines.map((line) => markup`<p>${line}</p>`)}`;

const renderRow = (entry, paragraphs) => markup`
  <div class="entry-row">
    ${entry.avatar && renderAvatar(entry.avatar)}
    ${entry.label && markup`<p class="entry-label">${entry.label}</p>`}
    <div class="entry-body">
      ${entry.title && renderTitle(entry)}
      ${paragraphs.map(renderParagraph)}
    </div>
    ${entry.headline && markup`<div class="entry-aside">${renderSchedule(entry)}</div>`}
    ${entry.phones && markup`<div class="entry-aside">${renderPhones(entry.phones)}</div>`}
  </div>`;

/**
 * Renders an entry as one unbroken block, preceded inside that block by heading, if any. Long
 * paragraphs follow the block at full width, where they can continue on the next page.
 */
export const renderEntry = (entry, heading) => {
  const { paragraphs } = entry;
  if (estimateParagraphLines(paragraphs) <= MAX_UNBROKEN_LINES) {
    return markup`<div class="entry unbroken">${heading}${renderRow(entry, paragraphs)}</div>`;
  }
  return markup`
    <div class="entry">
      <div class="long-text-lead unbroken">${heading}${renderRow(entry, [])}</div>
      <div class="long-text">${paragraphs.map(renderParagraph)}</div>
    </div>`;
};
