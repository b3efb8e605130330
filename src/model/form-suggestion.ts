import type { Day } from './day';
import { isUnreadable, type Reading } from './reading';
import { OCR_FIELD_NAMES, type OcrFields, type Receipt } from './receipt';
import {
  createFormValues,
  type FormFieldName,
  type FormFormat,
  type ReceiptFormValues,
} from './receipt-form';
import type { RememberedStore } from './remembered-store';
import { areStoreKeysAlike, createStoreKey } from './store-name';

export type FieldOrigin = 'scanned' | 'remembered';

/** What the Review form holds in the fields that the user has not edited. */
export interface FormSuggestion {
  values: ReceiptFormValues;
  origins: Partial<Record<FormFieldName, FieldOrigin>>;
  doubtfulNames: Set<FormFieldName>;
}

interface SuggestionSources {
  receipt: Receipt;
  isEdited: boolean;
  reading: Reading | null;
  rememberedStore: RememberedStore | null;
}

interface SuggestionContext extends FormFormat {
  defaultCurrency: string;
  today: Day;
}

function suggestStoredValues(
  receipt: Receipt,
  reading: Reading | null,
  format: FormFormat,
): FormSuggestion {
  const scannedNames = OCR_FIELD_NAMES.filter((name) => name in receipt.ocrFields);
  const isDraft = receipt.status === 'draft';
  return {
    values: createFormValues(receipt, format),
    origins: Object.fromEntries(scannedNames.map((name) => [name, 'scanned'])),
    doubtfulNames: new Set(scannedNames.filter((name) => isDraft && reading?.[name]?.isDoubtful)),
  };
}

function applyRememberedStore(suggestion: FormSuggestion, remembered: RememberedStore): void {
  const { values, origins, doubtfulNames } = suggestion;
  if (origins.store === 'scanned') {
    // A doubtful line that was renamed, such as "CUSTOMER COPY", may belong to any store.
    if (areStoreKeysAlike(createStoreKey(values.store), createStoreKey(remembered.store))) {
      doubtfulNames.delete('store');
    }
    values.store = remembered.store;
    origins.store = 'remembered';
  }
  if (values.categoryId === null && remembered.categoryId !== null) {
    values.categoryId = remembered.categoryId;
    origins.categoryId = 'remembered';
  }
  // What this receipt clearly prints outweighs how the user paid last time.
  const isPaymentMethodKnown = values.paymentMethod !== null && !doubtfulNames.has('paymentMethod');
  if (!isPaymentMethodKnown && remembered.paymentMethod !== null) {
    values.paymentMethod = remembered.paymentMethod;
    origins.paymentMethod = 'remembered';
    doubtfulNames.delete('paymentMethod');
  }
}

export function createFormSuggestion(
  { receipt, isEdited, reading, rememberedStore }: SuggestionSources,
  { defaultCurrency, today, ...format }: SuggestionContext,
): FormSuggestion {
  const isBlank = !isEdited && reading !== null && isUnreadable(reading);
  const initialReceipt = isBlank
    ? { ...receipt, date: today, currency: defaultCurrency, paymentMethod: null, ocrFields: {} }
    : receipt;
  const suggestion = suggestStoredValues(initialReceipt, reading, format);
  if (!isEdited && rememberedStore) applyRememberedStore(suggestion, rememberedStore);
  return suggestion;
}

/** The entries of `ocrFields` whose fields still hold the scanned value. */
export function filterOcrFields(
  ocrFields: OcrFields,
  { origins }: FormSuggestion,
  editedValues: Partial<ReceiptFormValues>,
): OcrFields {
  const scannedNames = OCR_FIELD_NAMES.filter(
    (name) => origins[name] === 'scanned' && !(name in editedValues),
  );
  return Object.fromEntries(scannedNames.map((name) => [name, ocrFields[name]]));
}
