import type { ReceiptFields, ReceiptStatus } from './receipt';

export interface ExportRow extends Omit<ReceiptFields, 'categoryId'> {
  categoryName: string;
  status: ReceiptStatus;
  pageCount: number;
}
