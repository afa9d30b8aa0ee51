import { renderDayCards } from './dayCards';
import { renderAsNeededLog, renderPermission } from './fillInBlocks';
import { renderEmergencyContacts, renderHeader } from './header';
import { renderCompactSection, renderPanelSection, renderSection } from './sections';
import { BASE_STYLES } from './styles/base';
import { CHECKLIST_STYLES } from './styles/checklist';
import { COMPACT_STYLES } from './styles/compact';
import { SCREEN_STYLES } from './styles/screen';
import { markup } from './template';
import { HEADINGS, selectLayoutContent } from '../layouts';

// iOS prints with JavaScript on, so the policy forbids scripts and every request.
const CONTENT_SECURITY_POLICY = markup`default-src 'none'; img-src data:; style-src 'unsafe-inline'`;

export const renderSummaryHtml = (summary, layout) => {
  const content = selectLayoutContent(summary, layout);
  return markup`<!DOCTYPE html>
<html lang="en" class="${layout}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="only light">
  <meta name="format-detection" content="telephone=no, date=no, address=no">
  <title>${content.title}</title>
  <style>${[BASE_STYLES, CHECKLIST_STYLES, COMPACT_STYLES, SCREEN_STYLES]}</style>
</head>
<body>
  <main>
    ${renderHeader(content)}
    ${renderEmergencyContacts(content.emergencyContacts)}
    ${content.sections.map(layout === 'compact' ? renderCompactSection : renderSection)}
    ${renderPanelSection(HEADINGS.checklist, content.days.flatMap(renderDayCards))}
    ${renderPanelSection(HEADINGS.asNeededLog, content.asNeededLogs.map(renderAsNeededLog))}
    ${content.closingNote && markup`<p class="closing-note secondary small">${content.closingNote}</p>`}
    ${content.permission && renderPermission(content.permission)}
  </main>
</body>
</html>`.toString();
};
