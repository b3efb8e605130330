import { defineFeatures } from '../scoring/evidence';
import { hasConcept } from '../tokens/keywords';
import {
  findColumnSums,
  includesEarlierBalance,
  isAfterAdjustment,
  isAfterRounding,
  isBeforeAdjustment,
  isRoundedTo,
  matchesPrintedRounding,
} from './arithmetic';
import type { LabelledAmount } from './label-amounts';
import { getAmounts, isPrintedAs, isWellFormed, type Ledger } from './ledger';
import { findMisreadValues } from './misread-digits';
import {
  isRemainder,
  isSumOfPayments,
  isTendered,
  isTenderedLessChange,
  precedesPaymentAndChange,
} from './payment-arithmetic';
import { PAYMENT_ROLES, TOTAL_ROLES, type Role } from './roles';
import { listRateGrossValues } from './tax-arithmetic';

interface Subject extends ReturnType<typeof summarizeLedger> {
  value: number;
  /** Every printing of `value`. */
  amounts: LabelledAmount[];
}

/** From the clearest label for a total to the vaguest. */
export const CANDIDATE_ROLES: Role[] = [
  ...TOTAL_ROLES,
  'gross',
  'amount',
  'card',
  'paid',
  'cash',
  'subtotal',
  'itemCount',
  'unlabelled',
];

function hasRole(...roles: Role[]) {
  return ({ amounts }: Subject) => amounts.some(({ role }) => roles.includes(role));
}

/** True when the value is labelled as a total, but each such label has the `flaw`. */
function hasOnlyLabels(flaw: (amount: LabelledAmount) => boolean) {
  return ({ amounts }: Subject) => {
    const totals = amounts.filter(({ role }) => TOTAL_ROLES.includes(role));
    return totals.length > 0 && totals.every(flaw);
  };
}

/** `TOTAL 13 50` shows where the decimal point was, unlike `TOTAL 1350`. */
function hasDamagedSeparator({ amounts }: Subject): boolean {
  return (
    amounts.every(({ form }) => form === 'repaired') &&
    amounts.some(
      ({ role, row, start, end }) =>
        [...TOTAL_ROLES, 'card'].includes(role) && /[^\d.,]/.test(row.text.slice(start, end)),
    )
  );
}

/** A subtotal or an item, on a receipt that goes on to a line labelled as its total. */
function isOnlyAboveTotalLine(subject: Subject): boolean {
  const lastRowIndex = subject.amounts.at(-1)?.row.index ?? 0;
  return (
    !hasRole(...TOTAL_ROLES, ...PAYMENT_ROLES, 'gross')(subject) &&
    getAmounts(subject.ledger, 'total', 'finalTotal', 'due').some(
      ({ row, value, form, unknownLetterCount }) =>
        row.index > lastRowIndex && value > 0 && form === 'exact' && unknownLetterCount === 0,
    )
  );
}

/** Null unless the tax table has several rates. */
function getGrossOfAllRates({ rateGrossValues }: Subject): number | null {
  return rateGrossValues.length > 1 ? rateGrossValues.reduce((a, b) => a + b) : null;
}

/** Each row of a tax table adds up as a whole receipt does, but the total is the sum of the rows. */
function isGrossOfOneRate(subject: Subject): boolean {
  const grossSum = getGrossOfAllRates(subject);
  return (
    grossSum !== null &&
    subject.ledger.amountsByValue.has(grossSum) &&
    subject.rateGrossValues.includes(subject.value) &&
    !hasRole(...TOTAL_ROLES, ...PAYMENT_ROLES, 'subtotal')(subject)
  );
}

export const findPrintEvidence = defineFeatures<Subject>('total', {
  finalLabel: [5, hasRole('finalTotal')],
  totalLabel: [4, hasRole('total')],
  withTaxLabel: [4, hasRole('totalWithTax')],
  netTotalLabel: [2, hasRole('netTotal')],
  dueLabel: [4, hasRole('due')],
  grossLabel: [1.5, hasRole('gross')],
  amountLabel: [1.5, hasRole('amount')],
  totalWithItemCount: [
    2,
    ({ amounts }) =>
      amounts.some(
        ({ role, form, row }) =>
          role === 'itemCount' &&
          form === 'exact' &&
          row.amounts.length > 1 &&
          hasConcept(row.keywords, 'total'),
      ),
  ],
  subtotalLabel: [0.5, hasRole('subtotal')],
  cardLabel: [2.5, hasRole('card')],
  cashLabel: [1, hasRole('cash')],
  paidLabel: [2, hasRole('paid')],
  taxLabel: [-1.5, hasRole('tax', 'taxTotal')],
  otherLabelsOnly: [-2.5, (subject) => !hasRole(...CANDIDATE_ROLES)(subject)],
  approximateLabel: [-0.7, hasOnlyLabels(({ isApproximate }) => isApproximate)],
  wordyLabel: [-1.2, hasOnlyLabels(({ unknownLetterCount }) => unknownLetterCount > 4)],
  labelAbove: [-1, hasOnlyLabels(({ origin }) => origin === 'above')],
  negative: [-1, ({ amounts }) => amounts.every(({ isNegative }) => isNegative)],
  foreignCurrency: [-4, ({ amounts }) => amounts.every(({ isForeign }) => isForeign)],
  malformed: [
    -2.5,
    ({ amounts, ledger }) => !amounts.some((amount) => isWellFormed(amount, ledger)),
  ],
  damagedSeparator: [2, hasDamagedSeparator],
  misreadsRepeatedValue: [-2.5, ({ value, misreadValues }) => misreadValues.has(value)],
  withoutDecimals: [-1.5, ({ amounts }) => amounts.every(({ form }) => form === 'whole')],
  belowChange: [
    -0.7,
    ({ amounts, ledger }) =>
      getAmounts(ledger, 'change').some((change) =>
        amounts.every(({ row }) => row.index > change.row.index),
      ),
  ],
  paymentWithChange: [
    -1.5,
    ({ amounts, ledger }) =>
      amounts.every(({ role }) => PAYMENT_ROLES.includes(role)) &&
      getAmounts(ledger, 'change').some(({ value }) => value > 0),
  ],
  paymentWithoutChange: [
    1,
    (subject) => hasRole(...PAYMENT_ROLES)(subject) && isPrintedAs(subject.ledger, 0, 'change'),
  ],
  belowRoundingLine: [
    2,
    ({ amounts, ledger }) =>
      getAmounts(ledger, 'rounding').some((rounding) =>
        amounts.some(
          ({ role, row }) => role === 'unlabelled' && row.index === rounding.row.index + 1,
        ),
      ),
  ],
  zero: [-8, ({ value }) => value === 0],
  repeated: [0.8, ({ amounts }) => Math.log2(Math.min(4, amounts.length))],
  largest: [1.5, ({ value, largestValue }) => value === largestValue],
  farBelowLargest: [-1, ({ value, largestValue }) => value < largestValue / 2],
  farAboveLargest: [-2, ({ value, largestValue }) => largestValue > 0 && value > largestValue * 8],
  belowSubtotal: [-1, ({ value, subtotal }) => value < subtotal * 0.98],
  aboveTotalLine: [-1.5, isOnlyAboveTotalLine],
  grossOfOneRate: [-6, isGrossOfOneRate],
  grossOfAllRates: [2, (subject) => subject.value === getGrossOfAllRates(subject)],
  abovePayments: [-1, ({ value, paymentSum }) => paymentSum > 0 && value > paymentSum + 5],
  columnSum: [1.2, ({ value, columnSums }) => columnSums.has(value)],
  lastTotal: [0.7, ({ value, lastTotal }) => value === lastTotal],
});

export const findArithmeticEvidence = defineFeatures<Subject>('total', {
  tenderedLessChange: [3.5, ({ value, ledger }) => isTenderedLessChange(value, ledger)],
  beforePaymentAndChange: [2, ({ value, ledger }) => precedesPaymentAndChange(value, ledger)],
  sumOfPayments: [3, ({ value, ledger }) => isSumOfPayments(value, ledger)],
  tendered: [-2.5, ({ value, ledger }) => isTendered(value, ledger)],
  afterRounding: [1, ({ value, ledger }) => isAfterRounding(value, ledger)],
  printedRounding: [1.5, ({ value, ledger }) => matchesPrintedRounding(value, ledger)],
  beforeRounding: [-4, ({ value, ledger }) => isRoundedTo(value, ledger, TOTAL_ROLES)],
  beforeRoundingLine: [
    -4,
    ({ value, ledger }) => ledger.mentionsRounding && isRoundedTo(value, ledger, CANDIDATE_ROLES),
  ],
  afterAdjustment: [2, ({ value, ledger }) => isAfterAdjustment(value, ledger)],
  beforeAdjustment: [-4, ({ value, ledger }) => isBeforeAdjustment(value, ledger)],
  remainder: [-3, ({ value, ledger }) => isRemainder(value, ledger)],
  withEarlierBalance: [-4, ({ value, ledger }) => includesEarlierBalance(value, ledger)],
});

export function summarizeLedger(ledger: Ledger) {
  const misreadValues = findMisreadValues(ledger);
  const listValues = (amounts: LabelledAmount[]) =>
    amounts
      .filter((amount) => isWellFormed(amount, ledger) && !amount.isForeign)
      .map(({ value }) => value)
      .filter((value) => !misreadValues.has(value));
  const selectByRole = (roles: Role[]) => ledger.amounts.filter(({ role }) => roles.includes(role));
  const spentValues = listValues(selectByRole(CANDIDATE_ROLES.filter((role) => role !== 'cash')));
  return {
    ledger,
    misreadValues,
    largestValue: spentValues.reduce((largest, value) => Math.max(largest, value), 0),
    subtotal: listValues(getAmounts(ledger, 'subtotal')).at(-1) ?? 0,
    paymentSum: listValues(getAmounts(ledger, ...PAYMENT_ROLES)).reduce((a, b) => a + b, 0),
    lastTotal: listValues(selectByRole(TOTAL_ROLES)).findLast((value) => value > 0),
    rateGrossValues: listRateGrossValues(ledger),
    columnSums: findColumnSums(ledger),
  };
}
