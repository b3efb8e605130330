import type { DateFormat } from '../../model/day';
import type { ExportImage } from '../../model/export-row';
import type { Size } from '../../model/geometry';
import type { PaperSize } from '../../model/settings';

/** In points. Every other length in the report is in CSS pixels. */
export const PAPER_SIZES: Record<PaperSize, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

const PIXELS_PER_POINT = 96 / 72;
export const PAGE_MARGIN = 48;
export const FOOTER_HEIGHT = 36;

/** Print engines enlarge a layout by up to 7%, so the rest of the paper's height stays empty. */
const USED_HEIGHT_FRACTION = 0.93;

export interface ReportOptions {
  paperSize: PaperSize;
  dateFormat: DateFormat;
  /** BCP 47. It determines how amounts are written. */
  locale: string;
}

/** The content of one sheet of paper, without its footer. */
export interface ReportPage {
  image?: ExportImage;
  /** `imageUri` is the source to use for `image`. */
  renderHtml(imageUri?: string): string;
}

/** The area of a page inside its margins and above its footer. */
export function getContentSize(paperSize: PaperSize): Size {
  const { width, height } = PAPER_SIZES[paperSize];
  const usedHeight = Math.floor(height * PIXELS_PER_POINT * USED_HEIGHT_FRACTION);
  return {
    width: Math.floor(width * PIXELS_PER_POINT) - 2 * PAGE_MARGIN,
    height: usedHeight - PAGE_MARGIN - FOOTER_HEIGHT,
  };
}
