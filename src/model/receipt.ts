import type { Day } from './day';

export const MAX_STORE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  other: 'Other',
};

export type ReceiptStatus = 'draft' | 'reviewed';

export const OCR_FIELD_NAMES = [
  'store',
  'date',
  'total',
  'tax',
  'currency',
  'paymentMethod',
] as const;
export type OcrFieldName = (typeof OCR_FIELD_NAMES)[number];

/** The confidence, from 0 to 1, of each field that still holds the value read from the scan. */
export type OcrFields = Partial<Record<OcrFieldName, number>>;

/** The eight values that the user edits. Only a draft can lack a date or a total. */
export interface ReceiptFields {
  store: string;
  date: Day | null;
  totalMinor: number | null;
  taxMinor: number | null;
  currency: string;
  /** Null means "Uncategorized". */
  categoryId: string | null;
  paymentMethod: PaymentMethod | null;
  note: string;
}

export interface Receipt extends ReceiptFields {
  id: string;
  status: ReceiptStatus;
  /** True when the receipt was entered without a photo. */
  isManual: boolean;
  ocrFields: OcrFields;
  /** The store as it was read, kept after the user renames it so that the next scan is matched. */
  scannedStore: string | null;
  /** True once the user has answered a duplicate warning with "Keep both". */
  isDuplicateKept: boolean;
  /** ISO 8601 instant in UTC, as is `updatedAt`. */
  createdAt: string;
  updatedAt: string;
}

export function createEmptyDraft(id: string, currency: string, now: Date): Receipt {
  return {
    id,
    store: '',
    date: null,
    totalMinor: null,
    taxMinor: null,
    currency,
    categoryId: null,
    paymentMethod: null,
    note: '',
    status: 'draft',
    isManual: false,
    ocrFields: {},
    scannedStore: null,
    isDuplicateKept: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}
