// WebKit ignores break-after: avoid, so each heading sits inside its section's first unbroken block.
import { renderEntry } from './entries';
import { markup } from './template';

const renderHeading = ({ title, hint }) => markup`
  <div class="section-heading">
    <h2>${title}</h2>
    ${hint && markup`<p class="secondary small">${hint}</p>`}
  </div>`;

const renderEntries = ({ entries, notice }, heading) => markup`
  ${entries.map((entry, index) => renderEntry(entry, index === 0 && heading))}
  ${notice && markup`<div class="unbroken">${entries.length === 0 && heading}<p class="notice">${notice}</p></div>`}`;

export const renderSection = (section) =>
  markup`<section class="${section.key}">${renderEntries(section, renderHeading(section))}</section>`;

/** The card's narrow heading column has no room for the hint, which joins the notice instead. */
export const renderCompactSection = ({ key, title, hint, notice, entries }) => {
  const fullNotice = [hint && `${hint}.`, notice].filter(Boolean).join(' ');
  return markup`
    <section class="card ${key}">
      <div class="card-body">
        ${renderEntries({ entries, notice: fullNotice }, renderHeading({ title }))}
      </div>
    </section>`;
};

export const renderHeadedBlocks = (title, [firstBlock, ...otherBlocks]) =>
  firstBlock &&
  markup`
    <section>
      <div class="unbroken">${renderHeading({ title })}${firstBlock}</div>
      ${otherBlocks}
    </section>`;
