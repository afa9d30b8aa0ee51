import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_POINTS, PAPER_SIZES } from '../config/paper';
import { addPageMargins } from '../summary/pageMargins';

/** Older WebKit ignores @page margins, so iOS takes them as an option. */
const buildIosOptions = (html) => ({
  html,
  margins: {
    top: PAGE_MARGIN_POINTS,
    right: PAGE_MARGIN_POINTS,
    bottom: PAGE_MARGIN_POINTS,
    left: PAGE_MARGIN_POINTS,
  },
});

/** Without textZoom the phone's font size setting would scale the printed text. */
const buildAndroidOptions = (html) => ({ html: addPageMargins(html), textZoom: 100 });

export const printing = {
  createPdf: async ({ html, paperSize }) => {
    const options = Platform.OS === 'ios' ? buildIosOptions(html) : buildAndroidOptions(html);
    const { uri } = await printToFileAsync({ ...options, ...PAPER_SIZES[paperSize] });
    return { uri };
  },
};
