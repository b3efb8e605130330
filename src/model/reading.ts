import type { Day } from './day';
import type { Frame } from './geometry';
import type { PaymentMethod } from './receipt';

/** The printed line that a value was read from. */
export interface SourceLine {
  pageIndex: number;
  text: string;
  /** In fractions of the page's width and height. Null when the engine gave no geometry. */
  frame: Frame | null;
}

export interface Candidate<Value> {
  value: Value;
  source: SourceLine;
}

export interface FieldReading<Value> extends Candidate<Value> {
  /** The estimated probability, from 0 to 1, that `value` is right. */
  confidence: number;
  isDoubtful: boolean;
  /** At most three, best first. */
  alternatives: Candidate<Value>[];
}

/** The parser's suggestions for one receipt. A field that was not found is null. */
export interface Reading {
  store: FieldReading<string> | null;
  date: FieldReading<Day> | null;
  total: FieldReading<number> | null;
  tax: FieldReading<number> | null;
  currency: FieldReading<string> | null;
  paymentMethod: FieldReading<PaymentMethod> | null;
  /** The currency whose minor units `total` and `tax` count: the printed one, or the default. */
  amountCurrency: string;
  isRefund: boolean;
}

export function isUnreadable({ store, date, total, tax }: Reading): boolean {
  return store === null && date === null && total === null && tax === null;
}
