import { hasConcept } from '../tokens/keywords';
import type { TokenRow } from '../tokens/tokenize-rows';
import { labelItemTaxes } from './item-table';
import type { LabelledAmount } from './label-amounts';
import { relabelBySize } from './relabel-by-size';
import { relabelPayments } from './relabel-payments';
import { TOTAL_ROLES, type Role } from './roles';
import { readRowAmounts } from './row-amounts';
import { MAX_TAX_RATE } from './tax-rates';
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
  /** True when a rounding line is printed, and its amount is not 0.00. */
  mentionsRounding: boolean;
}

/** Bounds the arithmetic on a long document. The last amounts are kept, as sums come last. */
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

function isWrittenWithDecimals(amounts: LabelledAmount[]): boolean {
  const sums = amounts.filter(({ role }) => [...TOTAL_ROLES, 'subtotal', 'amount'].includes(role));
  const sample = sums.length > 0 ? sums : amounts;
  const countForm = (group: LabelledAmount[], form: string) =>
    group.filter((amount) => amount.form === form).length;
  return [sample, amounts].some((group) => countForm(group, 'exact') >= countForm(group, 'whole'));
}

export function buildLedger(rows: TokenRow[], currency: string): Ledger {
  const rowAmounts = rows.flatMap((row) => readRowAmounts(row, rows, currency));
  const amounts = labelItemTaxes(relabelPayments(relabelBySize(rowAmounts)), rows);
  const usesDecimals = isWrittenWithDecimals(amounts);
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
    mentionsRounding: rows.some(
      ({ keywords, amounts }) => hasConcept(keywords, 'rounding') && amounts.at(-1)?.value !== 0,
    ),
  };
}

export function getAmounts(ledger: Ledger, ...roles: Role[]): LabelledAmount[] {
  return roles.flatMap(
    (role) => ledger.amountsByRole.get(role)?.slice(-MAX_AMOUNTS_PER_ROLE) ?? [],
  );
}

export function getPositiveValues(ledger: Ledger, ...roles: Role[]): number[] {
  return getAmounts(ledger, ...roles).flatMap(({ value }) => value || []);
}

/** Whether `amount` is written the way that this receipt writes money. */
export function isWellFormed({ form }: LabelledAmount, { usesDecimals }: Ledger): boolean {
  return form === 'exact' || (form === 'whole' && !usesDecimals);
}

export function isPrintedAs(ledger: Ledger, value: number, ...roles: Role[]): boolean {
  return ledger.amountsByValue.get(value)?.some(({ role }) => roles.includes(role)) ?? false;
}
