import type { Day } from './day';
import type { Size } from './geometry';
import type { ReceiptFields, ReceiptStatus } from './receipt';

/** The cleaned image of a page. Exports never see a draft's uncropped original. */
export interface ExportImage extends Size {
  filePath: string;
}

export interface ExportRow extends Omit<ReceiptFields, 'categoryId'> {
  id: string;
  date: Day;
  categoryName: string;
  status: ReceiptStatus;
  /** In page order. */
  images: ExportImage[];
  /** The PDF that the receipt was imported from. */
  attachmentPath: string | null;
}
