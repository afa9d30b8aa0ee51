// Blocks that are completed with a pen.
import { renderItemName } from './entries';
import { markup } from './template';
import { HEADINGS } from '../layouts';

const LOG_COLUMNS = ['Date', 'Time', 'Initials', 'Reason'];
const LOG_ROW_COUNT = 6;

const renderLogRow = (cells) =>
  markup`<div class="log-row secondary small">${cells.map((cell) => markup`<span>${cell}</span>`)}</div>`;

const BLANK_LOG_ROWS = Array(LOG_ROW_COUNT).fill(renderLogRow(LOG_COLUMNS.map(() => '')));

export const renderAsNeededLog = (log) => markup`
  <div class="panel unbroken">
    <div class="panel-heading">
      <h3>${log.label}: ${renderItemName(log)}</h3>
      <p>${log.reminder}</p>
    </div>
    ${renderLogRow(LOG_COLUMNS)}
    ${BLANK_LOG_ROWS}
  </div>`;

const renderPermissionField = ({ label, value }) => markup`
  <p class="permission-field">
    <span class="secondary">${label}</span>
    ${value ? markup`<b>${value}</b>` : markup`<span class="blank"></span>`}
  </p>`;

export const renderPermission = ({ statement, fields, signatureLabels }) => markup`
  <section class="permission unbroken">
    <h2>${HEADINGS.permission}</h2>
    <p class="permission-statement">${statement}</p>
    <div class="permission-fields">${fields.map(renderPermissionField)}</div>
    <div class="signatures secondary small">
      ${signatureLabels.map((label) => markup`<p>${label}</p>`)}
    </div>
  </section>`;
