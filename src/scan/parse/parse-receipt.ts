import { isCurrencyCode } from '../../model/currency';
import { addDays, EARLIEST_DAY, type DateFormat, type Day } from '../../model/day';
import type { Candidate, FieldReading, Reading, SourceLine } from '../../model/reading';
import { MAX_STORE_LENGTH } from '../../model/receipt';
import type { PageText } from '../../model/recognized-text';
import { parseTypedAmount } from '../../model/typed-amount';
import { parseTypedDate } from '../../model/typed-date';
import { buildRows } from './rows';

export interface ParseContext {
  dateFormat: DateFormat;
  defaultCurrency: string;
  today: Day;
}

export interface ParsedReceipt {
  /** Its values always satisfy the validation rules of a draft. */
  reading: Reading;
  /** The printed rows in reading order, one per line. */
  ocrRawText: string;
}

const CURRENCY_BY_SIGN: Record<string, string> = { '€': 'EUR', '£': 'GBP', $: 'USD' };

function findCandidates<Value>(rows: SourceLine[], findValues: (text: string) => Value[]) {
  return rows.flatMap((source) => findValues(source.text).map((value) => ({ value, source })));
}

function chooseFirst<Value>([candidate]: Candidate<Value>[]): FieldReading<Value> | null {
  return candidate ? { ...candidate, confidence: 0.5, isDoubtful: false, alternatives: [] } : null;
}

function findAmounts(text: string, currency: string): number[] {
  const results = (text.match(/\d[\d.,]{0,12}[.,]\d{2}(?!\d)/g) ?? []).map((match) =>
    parseTypedAmount(match, currency),
  );
  return results.flatMap((result) => (result.isValid ? [result.value] : [])).reverse();
}

function findDates(text: string, { dateFormat, today }: ParseContext): Day[] {
  return (text.match(/\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}/g) ?? [])
    .map((match) => parseTypedDate(match, dateFormat))
    .flatMap((result) => (result.isValid ? [result.value] : []))
    .filter((day) => day >= EARLIEST_DAY && day <= addDays(today, 1));
}

function findCurrencies(text: string): string[] {
  return (text.match(/[€£$]|\b[A-Z]{3}(?= ?\d+[.,]\d\d)/g) ?? [])
    .map((match) => CURRENCY_BY_SIGN[match] ?? match)
    .filter(isCurrencyCode);
}

function findStores(text: string): string[] {
  return /\p{L}{3}/u.test(text) ? [text.slice(0, MAX_STORE_LENGTH)] : [];
}

/** Reads `pages`, in order, as one receipt. */
export function parseReceipt(pages: PageText[], context: ParseContext): ParsedReceipt {
  const rows = pages.flatMap(buildRows);
  const currency = chooseFirst(findCandidates(rows, findCurrencies));
  const amountCurrency = currency?.value ?? context.defaultCurrency;
  const amounts = findCandidates(rows, (text) => findAmounts(text, amountCurrency));
  const filterByLabel = (label: RegExp) => amounts.filter(({ source }) => label.test(source.text));
  const total =
    chooseFirst(filterByLabel(/\b(total|amount due|balance)\b/i)) ??
    chooseFirst([...amounts].sort((a, b) => b.value - a.value));
  const taxes = filterByLabel(/\b(tax|vat|gst|hst)\b/i);
  const reading: Reading = {
    store: chooseFirst(findCandidates(rows.slice(0, Math.ceil(rows.length / 5)), findStores)),
    date: chooseFirst(findCandidates(rows, (text) => findDates(text, context))),
    total,
    tax: chooseFirst(taxes.filter(({ value }) => total !== null && value <= total.value)),
    currency,
    paymentMethod: null,
    amountCurrency,
    isRefund: false,
  };
  return { reading, ocrRawText: rows.map((row) => row.text).join('\n') };
}
