import { type Day } from './day';
import { listFieldCandidates } from './field-candidates';
import { acceptValue, rejectInput, type ParseResult } from './parse-result';
import type { Reading } from './reading';
import type { OcrFieldName, Receipt } from './receipt';
import {
  createFormValues,
  parseFormValues,
  type FormFormat,
  type ReceiptFormValues,
} from './receipt-form';

const OFFERED_FIELD_NAMES = ['store', 'date', 'currency', 'total', 'tax'] as const;

export type OfferedFieldName = (typeof OFFERED_FIELD_NAMES)[number];

/** A value of a new reading that differs from the receipt's. Values are text, as in Review. */
export interface RescanOffer {
  fieldName: OfferedFieldName;
  currentValue: string;
  scannedValue: string;
  /** The receipt with the scanned value, or why it would be invalid. */
  result: ParseResult<Receipt>;
}

interface OfferContext extends FormFormat {
  today: Day;
}

function applyFormValues(
  receipt: Receipt,
  values: ReceiptFormValues,
  context: OfferContext,
): ParseResult<Receipt> {
  const { fields, errors } = parseFormValues(values, { ...context, status: receipt.status });
  const [errorMessage] = Object.values(errors);
  return errorMessage ? rejectInput(errorMessage) : acceptValue({ ...receipt, ...fields });
}

function markAsScanned(receipt: Receipt, reading: Reading, fieldName: OcrFieldName): Receipt {
  const ocrFields = { ...receipt.ocrFields, [fieldName]: reading[fieldName]?.confidence };
  return { ...receipt, ocrFields };
}

/**
 * Lists the valid offers first, since accepting one can make another valid: a lower total may fit
 * only after the lower tax. A field that was not read is never offered as empty.
 */
export function listRescanOffers(
  receipt: Receipt,
  reading: Reading,
  context: OfferContext,
): RescanOffer[] {
  const currentValues = createFormValues(receipt, context);
  const offers = OFFERED_FIELD_NAMES.flatMap((fieldName) => {
    const currentValue = currentValues[fieldName];
    const scannedValue = listFieldCandidates(reading, fieldName, context)[0]?.value;
    if (!scannedValue || scannedValue === currentValue) return [];
    const values = { ...currentValues, [fieldName]: scannedValue };
    const result = applyFormValues(markAsScanned(receipt, reading, fieldName), values, context);
    // "1280.00" and "1280" are the same amount of yen.
    const savedValues = result.isValid ? createFormValues(result.value, context) : null;
    if (savedValues?.[fieldName] === currentValue) return [];
    return [{ fieldName, currentValue, scannedValue, result }];
  });
  return [
    ...offers.filter(({ result }) => result.isValid),
    ...offers.filter(({ result }) => !result.isValid),
  ];
}
