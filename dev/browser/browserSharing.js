import { addPageMargins } from '../../src/summary/pageMargins';

const PRINT_FRAME_ID = 'print-frame';

const downloadFile = async ({ bytes, fileName, mimeType }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** The frame stays in the page until the next print, so that a test can read its document. */
const loadPrintFrame = (html) =>
  new Promise((resolve) => {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.hidden = true;
    frame.sandbox = 'allow-modals allow-same-origin';
    frame.srcdoc = html;
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });

/** A page cannot write a PDF itself, so its "pdf" is the HTML that the print dialog receives. */
export const browserPrinting = {
  createPdf: async ({ html, paperSize }) => {
    const pageStyle = `<style>@page { size: ${paperSize}; }</style>`;
    return { html: addPageMargins(html).replace('</head>', `${pageStyle}</head>`) };
  },
};

export const browserSharing = {
  sharePdf: async ({ pdf, fileName }) => {
    const frame = await loadPrintFrame(pdf.html);
    frame.title = fileName;
    frame.contentWindow.print();
  },

  shareFile: downloadFile,

  shareMessage: ({ message }) => navigator.clipboard.writeText(message),

  saveToDirectory: async (file) => {
    await downloadFile(file);
    return true;
  },
};
