import { hasConcept } from '../tokens/keywords';
import type { LabelledAmount } from './label-amounts';
import { getAmounts, isPrintedAs, isWellFormed, type Ledger } from './ledger';
import { PAYMENT_ROLES, TOTAL_ROLES, type Role } from './roles';

const SUM_ROLES: Role[] = [...TOTAL_ROLES, 'subtotal', 'amount', 'gross'];
const SETTLED_ROLES: Role[] = [...TOTAL_ROLES, ...PAYMENT_ROLES];
/** The smallest coin, in minor units, where cash is rounded. */
const ROUNDING_STEP = 5;
const MAX_PAYMENT_ROW_GAP = 7;

function getPositiveValues(ledger: Ledger, ...roles: Role[]): number[] {
  return getAmounts(ledger, ...roles).flatMap(({ value }) => value || []);
}

/** tendered − change = total */
export function isTenderedLessChange(total: number, ledger: Ledger): boolean {
  return getPositiveValues(ledger, 'change').some((change) =>
    isPrintedAs(ledger, total + change, ...PAYMENT_ROLES, 'unlabelled', 'amount'),
  );
}

/** value − change = a printed total, so `value` is what was handed over. */
export function isTendered(value: number, ledger: Ledger): boolean {
  return getPositiveValues(ledger, 'change').some((change) =>
    isPrintedAs(ledger, value - change, ...SUM_ROLES),
  );
}

/** The same sum when labels are illegible: a round amount and its change follow the total. */
export function precedesPaymentAndChange(
  total: number,
  { amountsByValue, amounts }: Ledger,
): boolean {
  const rowIndex = amountsByValue.get(total)?.[0]?.row.index ?? Infinity;
  const nextPrices = amounts.filter(
    ({ row, form }) =>
      form === 'exact' && row.index > rowIndex && row.index <= rowIndex + MAX_PAYMENT_ROW_GAP,
  );
  return nextPrices.some(
    ({ value }, index) =>
      value > total && value % 500 === 0 && nextPrices[index + 1]?.value === value - total,
  );
}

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

/** total − a payment = value, so `value` is what remains to be paid, or the change. */
export function isRemainder(value: number, ledger: Ledger): boolean {
  return getPositiveValues(ledger, ...PAYMENT_ROLES).some((payment) =>
    isPrintedAs(ledger, value + payment, 'total', 'finalTotal', 'totalWithTax', 'gross'),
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
  const lastAmountByRow = new Map<number, LabelledAmount>();
  for (const amount of ledger.amounts) {
    if (isWellFormed(amount, ledger) && amount.value > 0)
      lastAmountByRow.set(amount.row.index, amount);
  }
  const columnSums = new Set<number>();
  const earlierPrefixSums = new Set<number>();
  let previousPrefixSum = NaN;
  let prefixSum = 0;
  for (const { value, isNegative, role } of lastAmountByRow.values()) {
    if (earlierPrefixSums.has(prefixSum - value)) columnSums.add(value);
    earlierPrefixSums.add(previousPrefixSum);
    previousPrefixSum = prefixSum;
    prefixSum += isNegative || role === 'discount' ? -value : value;
  }
  return columnSums;
}
