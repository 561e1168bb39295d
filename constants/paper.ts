/**
 * WebKit prints 1.25 px per point and Chromium 1.333. Each page is therefore a block of a fixed
 * size in px that fits the sheet in both; a block sized in mm doubles the page count in WebKit.
 */
export const PAPER_FORMATS = {
  a4: { widthPt: 595, heightPt: 842, widthPx: 736, heightPx: 1030 },
  letter: { widthPt: 612, heightPt: 792, widthPx: 757, heightPx: 968 },
} as const;

/** The width between the margins in px, on either paper. */
export const PRINT_WIDTH = 664;
