// WebKit ignores break-after: avoid, so each heading sits inside its section's first unbroken block.
import { renderEntry } from './entries';
import { markup } from './template';
import { estimateParagraphLines } from '../textLength';

const MAX_UNBROKEN_SECTION_LINES = 12;

/** A short section stays on one page, where nobody overlooks its last visit or medication. */
const getBreakClass = ({ entries }) => {
  const paragraphs = entries.flatMap((entry) => entry.paragraphs);
  const lineCount = entries.length + estimateParagraphLines(paragraphs);
  return lineCount <= MAX_UNBROKEN_SECTION_LINES && 'unbroken';
};

const renderHeading = (title, hint) => markup`
  <div class="section-heading">
    <h2>${title}</h2>
    ${hint && markup`<p class="secondary small">${hint}</p>`}
  </div>`;

const renderNotice = (notice, heading) =>
  markup`<div class="unbroken">${heading}<p class="notice">${notice}</p></div>`;

const renderBlocks = (heading, entries, notice) => [
  entries.map((entry, index) => renderEntry(entry, index === 0 && heading)),
  notice && renderNotice(notice, entries.length === 0 && heading),
];

export const renderSection = (section) => markup`
  <section class="${section.key} ${getBreakClass(section)}">
    ${renderBlocks(renderHeading(section.title, section.hint), section.entries, section.notice)}
  </section>`;

/** The card's narrow heading column has no room for the hint, which joins the notice instead. */
export const renderCompactSection = (section) => {
  const notice = [section.hint && `${section.hint}.`, section.notice].filter(Boolean).join(' ');
  return markup`
    <section class="card ${section.key} ${getBreakClass(section)}">
      <div class="card-body">
        ${renderBlocks(renderHeading(section.title), section.entries, notice)}
      </div>
    </section>`;
};

export const renderPanelSection = (title, [firstPanel, ...otherPanels]) =>
  firstPanel &&
  markup`
    <section>
      <div class="unbroken">${renderHeading(title)}${firstPanel}</div>
      ${otherPanels}
    </section>`;
