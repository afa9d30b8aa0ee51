import { PAGE_MARGIN_POINTS } from '../config/paper';

/**
 * Adds the page margins as CSS. The summary itself sets none: iOS takes them as a print option,
 * and a WebKit that also honours @page would apply them twice.
 */
export const addPageMargins = (html) =>
  html.replace('</head>', `<style>@page { margin: ${PAGE_MARGIN_POINTS}pt; }</style></head>`);
