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
