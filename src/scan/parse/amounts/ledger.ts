import { findCurrencyMarks } from '../tokens/currency-marks';
import type { TokenRow } from '../tokens/tokenize-rows';
import { labelAmounts, type LabelledAmount } from './label-amounts';
import type { Role } from './roles';
import { MAX_TAX_RATE } from './tax-rates';
import { labelTaxColumns } from './tax-table';
import { isTipSuggestion } from './tip-suggestions';

/** Every amount on the receipt with its role, indexed for the arithmetic checks. */
export interface Ledger {
  amounts: LabelledAmount[];
  amountsByValue: Map<number, LabelledAmount[]>;
  amountsByRole: Map<Role, LabelledAmount[]>;
  /** The printed percentages that can be tax rates. */
  rates: number[];
  /** False when the receipt writes its amounts without decimals. */
  usesDecimals: boolean;
}

/** Bounds the arithmetic on a very long document. The last amounts are kept, since sums come last. */
const MAX_AMOUNTS_PER_ROLE = 12;

export function groupAmounts<Key>(
  amounts: LabelledAmount[],
  getKey: (amount: LabelledAmount) => Key,
): Map<Key, LabelledAmount[]> {
  const groups = new Map<Key, LabelledAmount[]>();
  for (const amount of amounts) {
    const group = groups.get(getKey(amount));
    if (group) group.push(amount);
    else groups.set(getKey(amount), [amount]);
  }
  return groups;
}

/** A sign makes a whole number money, and an amount in a second currency is only an equivalent. */
function applyCurrencyMarks(amounts: LabelledAmount[], row: TokenRow, currency: string) {
  const marks = findCurrencyMarks(row);
  const isForeignRow =
    marks.length > 0 && !marks.some((mark) => mark.currencies.includes(currency));
  return amounts.flatMap((amount): LabelledAmount[] => {
    const ownMarks = marks.filter(
      ({ start, end }) => start <= amount.end + 1 && end >= amount.start - 2,
    );
    if (amount.form !== 'exact' && amount.role === 'unlabelled' && ownMarks.length === 0) return [];
    const isForeign =
      ownMarks.length > 0
        ? ownMarks.every((mark) => !mark.currencies.includes(currency))
        : isForeignRow;
    return [{ ...amount, isForeign }];
  });
}

function readRowAmounts(row: TokenRow, rows: TokenRow[], currency: string): LabelledAmount[] {
  if (row.amounts.length === 0 || isTipSuggestion(row, rows)) return [];
  const amounts = applyCurrencyMarks(labelAmounts(row, rows[row.index - 1]), row, currency);
  return labelTaxColumns(amounts, row, rows);
}

export function buildLedger(rows: TokenRow[], currency: string): Ledger {
  const amounts = rows.flatMap((row) => readRowAmounts(row, rows, currency));
  const countForm = (form: string) => amounts.filter((amount) => amount.form === form).length;
  const usesDecimals = countForm('exact') * 2 >= countForm('whole');
  const plausibleAmounts = amounts.filter(({ form }) => usesDecimals || form !== 'repaired');
  const rates = rows
    .filter((row) => !isTipSuggestion(row, rows))
    .flatMap((row) => row.rates)
    .filter((rate) => rate > 0 && rate <= MAX_TAX_RATE);
  return {
    amounts: plausibleAmounts,
    amountsByValue: groupAmounts(plausibleAmounts, ({ value }) => value),
    amountsByRole: groupAmounts(plausibleAmounts, ({ role }) => role),
    rates: [...new Set(rates)].slice(-MAX_AMOUNTS_PER_ROLE),
    usesDecimals,
  };
}

export function getAmounts(ledger: Ledger, ...roles: Role[]): LabelledAmount[] {
  return roles.flatMap(
    (role) => ledger.amountsByRole.get(role)?.slice(-MAX_AMOUNTS_PER_ROLE) ?? [],
  );
}

/** Whether `amount` is written the way that this receipt writes money. */
export function isWellFormed({ form }: LabelledAmount, { usesDecimals }: Ledger): boolean {
  return form === 'exact' || (form === 'whole' && !usesDecimals);
}

export function isPrintedAs(ledger: Ledger, value: number, ...roles: Role[]): boolean {
  return ledger.amountsByValue.get(value)?.some(({ role }) => roles.includes(role)) ?? false;
}
