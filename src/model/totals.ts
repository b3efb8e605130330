export interface CurrencyTotal {
  currency: string;
  receiptCount: number;
  totalMinor: number;
  taxMinor: number;
}

export interface Totals {
  receiptCount: number;
  draftCount: number;
  /** Amounts in different currencies are never added together. Most receipts first. */
  currencies: CurrencyTotal[];
}

export interface CategoryTotal extends CurrencyTotal {
  /** May be `UNCATEGORIZED_ID`. */
  categoryId: string;
  categoryName: string;
}

export interface MonthTotal extends CurrencyTotal {
  /** Counts from 1. */
  month: number;
}
