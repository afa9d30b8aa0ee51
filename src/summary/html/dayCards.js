import { splitIntoCards } from './dayPagination';
import { renderItemName } from './entries';
import { markup } from './template';
import { abridgeVisitNote } from '../textLength';

const DOSE_BLANKS = markup`
  <span class="dose-blanks secondary small">
    Given at <span class="blank"></span> by <span class="blank"></span>
  </span>`;

const renderRow = (row) => markup`
  <div class="task ${row.isMedication && 'dose'}">
    <span class="checkbox"></span>
    <span class="task-time">${row.timeText}</span>
    <b class="task-pet">${row.label}</b>
    <span class="task-name">${renderItemName(row)}${row.reminder && markup` <span class="reminder">· ${row.reminder}</span>`}</span>
    ${row.isMedication && DOSE_BLANKS}
  </div>`;

const renderGroupHeading = ({ heading, note, isUncovered }) => markup`
  <p class="group-heading small ${isUncovered && 'uncovered'}">
    <b>${heading}</b>
    ${note && markup`· <span class="paragraph">${abridgeVisitNote(note)}</span>`}
  </p>`;

const renderGroup = (group) => [
  group.heading && renderGroupHeading(group),
  group.rows.map(renderRow),
];

export const renderDayCards = ({ title, progressText, notices, groups }) =>
  splitIntoCards(groups).map(
    (cardGroups, cardIndex) => markup`
      <div class="panel unbroken">
        <div class="panel-heading">
          <h3>${title}${cardIndex > 0 && ' (continued)'}</h3>
          <p>${progressText}</p>
        </div>
        ${notices.map((notice) => markup`<p class="day-notice">${notice}</p>`)}
        ${cardGroups.map(renderGroup)}
      </div>`,
  );
