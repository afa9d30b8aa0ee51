// The summary as a message. Lines are neither wrapped nor aligned, since the reader's font and
// screen width are unknown.
import { normalizeText } from './content/userText';
import { HEADINGS, selectLayoutContent } from './layouts';
import { abridgeVisitNote } from './textLength';
import { joinDetails } from '../utils/text';

const BLANK = '________';
const LOG_LINE = 'Date ____ time ____ by ____';
const LOG_LINE_COUNT = 3;

const joinLines = (lines) => lines.filter(Boolean).join('\n');
const joinBlocks = (blocks) => blocks.filter(Boolean).join('\n\n');
const addLabel = (label, text) => (label ? `${label}: ${text}` : text);

const renderListItem = (marker, lines) =>
  `${marker} ${joinLines(lines).replace(/\n(?=.)/g, '\n  ')}`;

const renderItemName = ({ title, amount }) => [title, amount].filter(Boolean).join(', ');

const renderPhones = (phones) => phones.map(({ text }) => text).join(' or ');

const renderEntry = (entry) => {
  const { label, badge, details, paragraphs } = entry;
  const { headline = [], subheadline = [], lines = [], phones = [] } = entry;
  const text = joinLines([
    joinDetails([renderItemName(entry), details, badge]),
    joinDetails([headline.join(', '), subheadline.join(', ')]),
    ...lines,
    renderPhones(phones),
    ...paragraphs.map((paragraph) => addLabel(paragraph.label, paragraph.text)),
  ]);
  return renderListItem('•', [addLabel(label, text)]);
};

const renderSection = ({ title, hint, notice, entries }) =>
  joinLines([title.toUpperCase(), hint, joinBlocks([...entries.map(renderEntry), notice])]);

const renderEmergencyContacts = (contacts) =>
  contacts.length > 0 &&
  joinLines([
    HEADINGS.emergency.toUpperCase(),
    ...contacts.map(({ name, phones }) => addLabel(name, renderPhones(phones))),
  ]);

const renderRow = (row) =>
  renderListItem('☐', [
    joinDetails([row.timeText, addLabel(row.label, renderItemName(row)), row.reminder]),
    row.isMedication && 'Given at ____ by ____',
  ]);

const renderGroup = ({ heading, note, rows }) =>
  joinLines([joinDetails([heading, abridgeVisitNote(note)]), ...rows.map(renderRow)]);

const renderDay = ({ title, progressText, notices, groups }) =>
  joinLines([`— ${title} · ${progressText} —`, ...notices, joinBlocks(groups.map(renderGroup))]);

const renderLog = (log) =>
  renderListItem('•', [
    addLabel(log.label, renderItemName(log)),
    log.reminder,
    ...Array(LOG_LINE_COUNT).fill(LOG_LINE),
  ]);

const renderBlocks = (heading, blocks) =>
  blocks.length > 0 && joinBlocks([heading.toUpperCase(), ...blocks]);

const renderPermission = ({ statement, fields, signatureLabels }) =>
  joinLines([
    HEADINGS.permission.toUpperCase(),
    statement,
    ...fields.map(({ label, value }) => addLabel(label, value || BLANK)),
    ...signatureLabels.map((label) => addLabel(label, BLANK)),
  ]);

export const renderSummaryText = (summary, layout) => {
  const content = selectLayoutContent(summary, layout);
  const text = joinBlocks([
    joinLines([
      content.title,
      content.tripText,
      content.homeAddress,
      ...content.handoffLines,
      content.preparedText,
    ]),
    renderEmergencyContacts(content.emergencyContacts),
    ...content.sections.map(renderSection),
    renderBlocks(HEADINGS.checklist, content.days.map(renderDay)),
    renderBlocks(HEADINGS.asNeededLog, content.asNeededLogs.map(renderLog)),
    content.closingNote,
    content.permission && renderPermission(content.permission),
  ]);
  return `${text}\n`;
};

/** Holds nothing else of the packet, not even its title, so the codes do not identify the home. */
export const renderSensitiveNotesText = (packet) =>
  joinBlocks([
    'Private access notes. Please keep them to yourself.',
    ...packet.accessNotes
      .filter(({ sensitive }) => sensitive)
      .map(({ text }) => normalizeText(text)),
  ]);
