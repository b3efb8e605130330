import { isCurrencyCode } from './currency';
import { addDays, EARLIEST_DAY, formatDay, type DateFormat, type Day } from './day';
import { formatDecimal } from './money';
import { acceptValue, rejectInput, type ParseResult } from './parse-result';
import {
  MAX_NOTE_LENGTH,
  MAX_STORE_LENGTH,
  type PaymentMethod,
  type ReceiptFields,
  type ReceiptStatus,
} from './receipt';
import { parseTypedAmount } from './typed-amount';
import { parseTypedDate } from './typed-date';

/** The Review form's values, as typed. */
export interface ReceiptFormValues {
  store: string;
  date: string;
  total: string;
  tax: string;
  currency: string;
  categoryId: string | null;
  paymentMethod: PaymentMethod | null;
  note: string;
}

export type FormFieldName = keyof ReceiptFormValues;

/** In the order of the form. */
export const FIELD_LABELS: Record<FormFieldName, string> = {
  store: 'Store',
  date: 'Date',
  total: 'Total',
  tax: 'Tax',
  currency: 'Currency',
  categoryId: 'Category',
  paymentMethod: 'Payment method',
  note: 'Note',
};

export const FORM_FIELD_NAMES = Object.keys(FIELD_LABELS) as FormFieldName[];

/** How the form writes the values that it is filled with. */
export interface FormFormat {
  dateFormat: DateFormat;
  /** That of the locale, which is also the one on the decimal keypad. */
  decimalSeparator: string;
}

interface ValidationContext {
  /** The status that the receipt is being saved with. */
  status: ReceiptStatus;
  dateFormat: DateFormat;
  today: Day;
}

interface ParsedForm {
  /** A value that could not be parsed is empty here. Store `fields` only if `errors` is empty. */
  fields: ReceiptFields;
  errors: Partial<Record<FormFieldName, string>>;
}

function parseText(input: string, maxLength: number): ParseResult<string> {
  // SQLite's text functions stop at NUL, which can arrive in pasted text.
  const text = input.replaceAll('\0', '').trim();
  if ([...text].length > maxLength) return rejectInput(`Use at most ${maxLength} characters`);
  return acceptValue(text);
}

function parseStore(input: string, status: ReceiptStatus): ParseResult<string> {
  const result = parseText(input, MAX_STORE_LENGTH);
  const isMissing = result.isValid && result.value === '' && status === 'reviewed';
  return isMissing ? rejectInput('Store is required') : result;
}

function parseDay(input: string, context: ValidationContext): ParseResult<Day | null> {
  if (input.trim() === '') {
    return context.status === 'draft' ? acceptValue(null) : rejectInput('Date is required');
  }
  const result = parseTypedDate(input, context.dateFormat);
  if (!result.isValid) return result;
  if (result.value < EARLIEST_DAY) return rejectInput("Date can't be before 1990");
  if (result.value > addDays(context.today, 1)) {
    return rejectInput("Date can't be more than 1 day in the future");
  }
  return result;
}

function parseOptionalAmount(input: string, currency: string): ParseResult<number | null> {
  return input.trim() === '' ? acceptValue(null) : parseTypedAmount(input, currency);
}

function parseTotal(values: ReceiptFormValues, status: ReceiptStatus): ParseResult<number | null> {
  const result = parseOptionalAmount(values.total, values.currency);
  if (!result.isValid || status === 'draft') return result;
  if (result.value === null) return rejectInput('Total is required');
  if (result.value === 0) return rejectInput('A zero total can only be saved as a draft');
  return result;
}

export function parseFormValues(values: ReceiptFormValues, context: ValidationContext): ParsedForm {
  const errors: ParsedForm['errors'] = {};
  function collectValue<Value>(name: FormFieldName, result: ParseResult<Value>) {
    if (result.isValid) return result.value;
    errors[name] = result.message;
    return null;
  }

  const fields: ReceiptFields = {
    store: collectValue('store', parseStore(values.store, context.status)) ?? '',
    date: collectValue('date', parseDay(values.date, context)),
    totalMinor: collectValue('total', parseTotal(values, context.status)),
    taxMinor: collectValue('tax', parseOptionalAmount(values.tax, values.currency)),
    currency: values.currency,
    categoryId: values.categoryId,
    paymentMethod: values.paymentMethod,
    note: collectValue('note', parseText(values.note, MAX_NOTE_LENGTH)) ?? '',
  };
  const { totalMinor, taxMinor } = fields;
  if (totalMinor !== null && taxMinor !== null && taxMinor > totalMinor) {
    errors.tax = "Tax can't exceed total";
  }
  if (!isCurrencyCode(values.currency)) errors.currency = 'Choose a currency';

  return { fields, errors };
}

export function createFormValues(
  fields: ReceiptFields,
  { dateFormat, decimalSeparator }: FormFormat,
): ReceiptFormValues {
  const { store, date, totalMinor, taxMinor, currency, categoryId, paymentMethod, note } = fields;
  return {
    store,
    date: date === null ? '' : formatDay(date, dateFormat),
    total: totalMinor === null ? '' : formatDecimal(totalMinor, currency, decimalSeparator),
    tax: taxMinor === null ? '' : formatDecimal(taxMinor, currency, decimalSeparator),
    currency,
    categoryId,
    paymentMethod,
    note,
  };
}
