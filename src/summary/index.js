export { buildSummary } from './buildSummary';
export { buildExportFileName, getPaperSize } from './exportFile';
export { renderSummaryHtml } from './html/document';
export { loadPhotos } from './photos';
export { renderSensitiveNotesText, renderSummaryText } from './plainText';
