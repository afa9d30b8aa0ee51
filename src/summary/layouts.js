// What each layout holds. The HTML and the plain text of a layout both start from here.
import { LAYOUT_LABELS } from '../domain/labels';
import { removeDuplicates } from '../utils/collections';
import { formatList } from '../utils/text';

export const HEADINGS = {
  emergency: 'In an emergency',
  checklist: 'Daily Checklist',
  asNeededLog: 'As-Needed Log',
  permission: 'Permission to Treat',
};

// Contacts lead, so that they are on the front if the card flows on to a second page.
const COMPACT_SECTION_KEYS = [
  'contacts',
  'pets',
  'routines',
  'feedings',
  'medications',
  'visitWindows',
  'accessNotes',
];

const NO_CHECKLIST_NOTE =
  'There is no daily checklist, because the trip dates are not set. Ask the owner for them.';

const selectBasic = (summary) => ({ ...summary, days: [], asNeededLogs: [] });

const removeBasicOnlyParagraphs = (section) => ({
  ...section,
  entries: section.entries.map((entry) => ({
    ...entry,
    paragraphs: entry.paragraphs.filter(({ basicOnlyName }) => !basicOnlyName),
  })),
});

const describeBasicOnlyContent = (sections) => {
  const paragraphs = sections
    .flatMap(({ entries }) => entries)
    .flatMap((entry) => entry.paragraphs);
  const names = removeDuplicates([
    ...paragraphs.map(({ basicOnlyName }) => basicOnlyName),
    sections.some(({ key }) => key === 'notes') && 'general notes',
  ]).filter(Boolean);
  return names.length > 0
    ? `The Basic layout also has ${formatList(names)}. Ask the owner for it.`
    : undefined;
};

const selectCompact = (summary) => ({
  ...selectBasic(summary),
  emergencyContacts: [],
  sections: COMPACT_SECTION_KEYS.flatMap((sectionKey) =>
    summary.sections.filter(({ key }) => key === sectionKey).map(removeBasicOnlyParagraphs),
  ),
  closingNote: describeBasicOnlyContent(summary.sections),
});

const selectDayByDay = (summary) => ({
  ...summary,
  closingNote: summary.days.length === 0 ? NO_CHECKLIST_NOTE : undefined,
});

const CONTENT_SELECTORS = { basic: selectBasic, compact: selectCompact, dayByDay: selectDayByDay };

export const selectLayoutContent = (summary, layout) => {
  const selectContent = CONTENT_SELECTORS[layout];
  if (!selectContent) {
    const expectedText = Object.keys(CONTENT_SELECTORS).join(', ');
    throw new Error(`Unsupported layout ${layout}, expected one of ${expectedText}`);
  }
  return { ...selectContent(summary), layoutText: `Petbrief · ${LAYOUT_LABELS[layout]}` };
};
