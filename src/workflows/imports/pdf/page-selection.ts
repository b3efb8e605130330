import type { Candidate, FieldReading, Reading } from '../../../model/reading';
import { MAX_PAGE_COUNT } from '../../../model/receipt-image';

/** The indexes of the pages to store, ascending: those that fields were read from, then the first. */
export function selectPageIndexes({ total, tax, date, store }: Reading, pageCount: number) {
  const sourceIndexes = [total, tax, date, store].flatMap((field) => field?.source.pageIndex ?? []);
  const allIndexes = Array.from({ length: pageCount }, (_, pageIndex) => pageIndex);
  return [...new Set([...sourceIndexes, ...allIndexes])]
    .slice(0, MAX_PAGE_COUNT)
    .sort((first, second) => first - second);
}

/**
 * Points each source at the receipt's page instead of the PDF's. `imageIndexes` maps the one to the
 * other. A source on a page that was not stored loses its frame.
 */
export function remapReadingPages(reading: Reading, imageIndexes: Map<number, number>): Reading {
  function remapCandidate<Value>({ value, source }: Candidate<Value>): Candidate<Value> {
    const pageIndex = imageIndexes.get(source.pageIndex);
    const location = pageIndex === undefined ? { pageIndex: 0, frame: null } : { pageIndex };
    return { value, source: { ...source, ...location } };
  }
  function remapField<Value>(field: FieldReading<Value> | null): FieldReading<Value> | null {
    if (!field) return null;
    const alternatives = field.alternatives.map(remapCandidate);
    return { ...field, ...remapCandidate(field), alternatives };
  }
  return {
    ...reading,
    store: remapField(reading.store),
    date: remapField(reading.date),
    total: remapField(reading.total),
    tax: remapField(reading.tax),
    currency: remapField(reading.currency),
    paymentMethod: remapField(reading.paymentMethod),
  };
}
