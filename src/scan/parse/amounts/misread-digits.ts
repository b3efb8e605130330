import leven from 'leven';
import { getAmounts, isPrintedAs, type Ledger } from './ledger';
import { PAYMENT_ROLES, SUM_ROLES, TOTAL_ROLES } from './roles';

/** A smaller difference may be cash rounding. */
const MIN_MISREAD_DIFFERENCE = 10;
const MAX_ADJUSTMENT_SHARE = 0.3;

/** Whether one wrong, added or lost digit explains the difference, and no printed amount does. */
export function differsByMisreadDigit(first: number, second: number, ledger: Ledger): boolean {
  const difference = Math.abs(first - second);
  return (
    difference >= MIN_MISREAD_DIFFERENCE &&
    leven(String(first), String(second)) === 1 &&
    !ledger.amountsByValue.has(difference)
  );
}

function countRows(value: number, ledger: Ledger): number {
  return new Set(ledger.amountsByValue.get(value)?.map(({ row }) => row)).size;
}

function getLastRowIndex(value: number, ledger: Ledger): number {
  return ledger.amountsByValue.get(value)?.at(-1)?.row.index ?? 0;
}

/** A total that follows every printing of `repeatedValue` may add an illegible charge to it. */
function canFollowFrom(value: number, repeatedValue: number, ledger: Ledger): boolean {
  return (
    isPrintedAs(ledger, value, ...TOTAL_ROLES, 'gross') &&
    getLastRowIndex(value, ledger) > getLastRowIndex(repeatedValue, ledger) &&
    Math.abs(value - repeatedValue) <= repeatedValue * MAX_ADJUSTMENT_SHARE
  );
}

/** The sums and payments that are printed once, and are one digit off one that is repeated. */
export function findMisreadValues(ledger: Ledger): Set<number> {
  const values = getAmounts(ledger, ...SUM_ROLES, ...PAYMENT_ROLES)
    .filter(({ form, value }) => form === 'exact' && value > 0)
    .map(({ value }) => value);
  // A subtotal repeats a single item's price, and an illegible tax may separate it from the total.
  const repeatedValues = [...new Set(values)].filter(
    (value) =>
      countRows(value, ledger) > 1 && isPrintedAs(ledger, value, ...TOTAL_ROLES, ...PAYMENT_ROLES),
  );
  return new Set(
    values.filter(
      (value) =>
        !repeatedValues.includes(value) &&
        repeatedValues.some(
          (repeated) =>
            differsByMisreadDigit(value, repeated, ledger) &&
            !canFollowFrom(value, repeated, ledger),
        ),
    ),
  );
}
