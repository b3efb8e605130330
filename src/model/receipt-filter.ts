import type { DayRange } from './day';
import type { ReceiptStatus } from './receipt';

/** Selects receipts for the list, the summary and exports. An absent key selects everything. */
export interface ReceiptFilter {
  /** Undated drafts are in no range. */
  range?: DayRange;
  /** May contain `UNCATEGORIZED_ID`. */
  categoryIds?: string[];
  status?: ReceiptStatus;
  searchText?: string;
}
