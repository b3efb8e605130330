import { hasConcept } from '../tokens/keywords';
import {
  getAmounts,
  getPositiveValues,
  groupAmounts,
  isPrintedAs,
  isWellFormed,
  type Ledger,
} from './ledger';
import { PAYMENT_ROLES, SUM_ROLES, TOTAL_ROLES, type Role } from './roles';

const SETTLED_ROLES: Role[] = [...TOTAL_ROLES, ...PAYMENT_ROLES];
/** The smallest coin, in minor units, where cash is rounded. */
const ROUNDING_STEP = 5;

function isRoundingOf(rounded: number, unrounded: number, ledger: Ledger): boolean {
  const difference = Math.abs(rounded - unrounded);
  if (difference === 0 || rounded % ROUNDING_STEP !== 0) return false;
  if (unrounded % ROUNDING_STEP !== 0 && difference < ROUNDING_STEP) return true;
  const isRounder = [10, 100].some(
    (step) => rounded % step === 0 && unrounded % step !== 0 && difference < step,
  );
  return isRounder && isPrintedAs(ledger, difference, 'rounding');
}

export function isAfterRounding(total: number, ledger: Ledger): boolean {
  return getPositiveValues(ledger, ...SUM_ROLES).some((sum) => isRoundingOf(total, sum, ledger));
}

/** Whether a later amount with one of `roles` is `value` after cash rounding. */
export function isRoundedTo(value: number, ledger: Ledger, roles: Role[]): boolean {
  const rowIndex = ledger.amountsByValue.get(value)?.[0]?.row.index ?? 0;
  return getAmounts(ledger, ...roles).some(
    (later) =>
      later.value > 0 && later.row.index > rowIndex && isRoundingOf(later.value, value, ledger),
  );
}

/** What a tip, a fee or a discount adds to the total. */
function listAdjustments(ledger: Ledger): { change: number; rowIndex: number }[] {
  return getAmounts(ledger, 'tip', 'fee', 'discount')
    .filter(({ value }) => value > 0)
    .map(({ value, role, row }) => ({
      change: role === 'discount' ? -value : value,
      rowIndex: row.index,
    }));
}

function isAdjusted(ledger: Ledger, before: number, after: number, rowIndex: number): boolean {
  const findAmounts = (value: number) => ledger.amountsByValue.get(value) ?? [];
  return (
    findAmounts(before).some(({ role, row }) => row.index < rowIndex && role !== 'unlabelled') &&
    findAmounts(after).some(({ role, row }) => row.index > rowIndex && SETTLED_ROLES.includes(role))
  );
}

/** an earlier sum + tip or fee − discount = total */
export function isAfterAdjustment(total: number, ledger: Ledger): boolean {
  return listAdjustments(ledger).some(({ change, rowIndex }) =>
    isAdjusted(ledger, total - change, total, rowIndex),
  );
}

export function isBeforeAdjustment(value: number, ledger: Ledger): boolean {
  return listAdjustments(ledger).some(({ change, rowIndex }) =>
    isAdjusted(ledger, value, value + change, rowIndex),
  );
}

/** this bill's total + an earlier balance = value */
export function includesEarlierBalance(value: number, ledger: Ledger): boolean {
  return getAmounts(ledger, 'unrelated')
    .filter((balance) => balance.value > 0 && hasConcept(balance.row.keywords, 'earlierBalance'))
    .some(
      (balance) =>
        balance.value < value &&
        isPrintedAs(ledger, value - balance.value, ...TOTAL_ROLES, 'amount'),
    );
}

/** a sum above the rounding line ± the printed rounding = total, which is printed below it */
export function matchesPrintedRounding(total: number, ledger: Ledger): boolean {
  if (total % ROUNDING_STEP !== 0) return false;
  const printings = ledger.amountsByValue.get(total) ?? [];
  const lastRowIndex =
    printings.findLast(({ role }) => !PAYMENT_ROLES.includes(role))?.row.index ?? 0;
  return getAmounts(ledger, 'rounding').some(
    ({ value, row }) =>
      value % ROUNDING_STEP !== 0 &&
      row.index < lastRowIndex &&
      [total - value, total + value].some((sum) => ledger.amountsByValue.has(sum)),
  );
}

/** Every sum that tips, fees, discounts and rounding can add to subtotal + tax, including 0. */
export function listExtraSums(ledger: Ledger): number[] {
  const listChanges = (role: Role, count: number) => {
    const amounts = getAmounts(ledger, role).filter((amount) => isWellFormed(amount, ledger));
    return [...new Set(amounts.map(({ value }) => value))].slice(-count);
  };
  const changes = [
    ...listChanges('tip', 1),
    ...listChanges('fee', 2),
    ...listChanges('discount', 2).map((value) => -value),
    ...listChanges('rounding', 1).flatMap((value) => [value, -value]),
  ];
  const sums = changes.reduce((all, change) => [...all, ...all.map((sum) => sum + change)], [0]);
  return [...new Set(sums)];
}

/** The values that equal the sum of two or more amounts printed directly above them. */
export function findColumnSums(ledger: Ledger): Set<number> {
  const columnSums = new Set<number>();
  const earlierPrefixSums = new Set<number>();
  let previousPrefixSum = NaN;
  let prefixSum = 0;
  for (const rowAmounts of groupAmounts(ledger.amounts, ({ row }) => row).values()) {
    const price = rowAmounts.findLast((amount) => amount.value > 0 && isWellFormed(amount, ledger));
    const sum = price ?? rowAmounts.findLast(({ form }) => form === 'repaired');
    if (sum && earlierPrefixSums.has(prefixSum - sum.value)) columnSums.add(sum.value);
    if (!price) continue;
    earlierPrefixSums.add(previousPrefixSum);
    previousPrefixSum = prefixSum;
    prefixSum += price.isNegative || price.role === 'discount' ? -price.value : price.value;
  }
  return columnSums;
}
