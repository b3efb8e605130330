import type { Day } from '../../model/day';
import { buildLedger, getAmounts, isWellFormed } from './amounts/ledger';
import { TOTAL_ROLES, type Role } from './amounts/roles';
import { resolveDates } from './fields/date-order';
import { buildRows } from './layout/build-rows';
import type { ParseContext } from './parse-context';
import { extractName } from './store/extract-name';
import { buildSegments } from './store/segments';
import { findKeywords } from './tokens/keywords';
import { getPrices, tokenizeRows, type TokenRow } from './tokens/tokenize-rows';

interface LineValues {
  store: string;
  date: Day;
  /** In minor units of the context's `currency`, as is `tax`. */
  total: number;
  tax: number;
}

type LineContext = ParseContext & { currency: string };

/** The amount that has one of `roles`, else the last price, else the last whole number. */
function readAmount(rows: TokenRow[], currency: string, roles: Role[]): number | undefined {
  const ledger = buildLedger(rows, currency);
  const amount =
    getAmounts(ledger, ...roles).find((labelled) => isWellFormed(labelled, ledger)) ??
    rows.flatMap(getPrices).at(-1) ??
    rows.flatMap(({ amounts }) => amounts).findLast(({ form }) => form === 'whole');
  return amount?.value;
}

const LINE_READERS: {
  [Name in keyof LineValues]: (
    rows: TokenRow[],
    context: LineContext,
  ) => LineValues[Name] | undefined;
} = {
  store: (rows) => buildSegments(rows).flatMap((segment) => extractName(segment) ?? [])[0]?.text,
  date: (rows, context) => resolveDates(rows, context)[0]?.day,
  total: (rows, { currency }) => readAmount(rows, currency, [...TOTAL_ROLES, 'gross']),
  tax: (rows, { currency }) => readAmount(rows, currency, ['taxTotal', 'tax']),
};

/** The value of one field in a line that the user chose, or null when the line has none. */
export function readLineValue<Name extends keyof LineValues>(
  fieldName: Name,
  lineText: string,
  context: LineContext,
): LineValues[Name] | null {
  const page = { width: 0, height: 0, lines: [{ text: lineText }] };
  const rows = tokenizeRows(findKeywords(buildRows([page])), context.currency);
  return LINE_READERS[fieldName](rows, context) ?? null;
}
