import { formatDay } from './day';
import { formatDecimal } from './money';
import type { Candidate, FieldReading, Reading } from './reading';
import type { FormFormat } from './receipt-form';

/** The typed fields that a line of the scan can fill. */
export type ScannedFieldName = 'store' | 'date' | 'total' | 'tax';

function formatCandidates<Value>(
  field: FieldReading<Value> | null,
  formatValue: (value: Value) => string,
): Candidate<string>[] {
  const candidates = field ? [field, ...field.alternatives] : [];
  return candidates.map(({ value, source }) => ({ value: formatValue(value), source }));
}

/** The parser's value for a field and then its alternatives, as the form's text. */
export function listFieldCandidates(
  reading: Reading | null,
  name: ScannedFieldName | 'currency',
  { dateFormat, decimalSeparator }: FormFormat,
): Candidate<string>[] {
  if (!reading) return [];
  switch (name) {
    case 'store':
    case 'currency':
      return formatCandidates(reading[name], (text) => text);
    case 'date':
      return formatCandidates(reading.date, (day) => formatDay(day, dateFormat));
    case 'total':
    case 'tax':
      return formatCandidates(reading[name], (amountMinor) =>
        formatDecimal(amountMinor, reading.amountCurrency, decimalSeparator),
      );
  }
}
