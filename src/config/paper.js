/** Page dimensions in points (1/72 inch). */
export const PAPER_SIZES = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const PAGE_MARGIN_POINTS = 36;
