import { defineFeatures, selectStrongest, type Evidence } from '../scoring/evidence';
import type { LabelledAmount } from './label-amounts';
import { getAmounts, groupAmounts, isPrintedAs, isWellFormed, type Ledger } from './ledger';
import { PAYMENT_ROLES, TOTAL_ROLES, type Role } from './roles';
import { listTaxParts, listTaxSums, type TaxSum } from './tax-parts';
import { isTaxInGross, isTaxOnNet } from './tax-rates';

export interface TaxOption {
  value: number;
  /** The amount that prints `value`, or the parts that add up to it. */
  sources: LabelledAmount[];
  evidence: Evidence[];
}

interface Subject {
  value: number;
  /** The printings of `value` that can be a tax. Empty when it is only a sum. */
  amounts: LabelledAmount[];
  sum: TaxSum | undefined;
  allParts: LabelledAmount[];
  ledger: Ledger;
}

const MAX_OPTION_COUNT = 8;
const MAX_ROWS_BELOW_SUBTOTAL = 3;
const BASE_ROLES: Role[] = ['subtotal', 'net', 'gross', 'amount', ...TOTAL_ROLES];

/** rate × base = tax, with the rate in the tax's own row. */
function matchesOwnRate({ value, row }: LabelledAmount, ledger: Ledger): boolean {
  return row.rates.some((rate) =>
    getAmounts(ledger, ...BASE_ROLES).some(
      (base) => isTaxOnNet(value, base.value, rate) || isTaxInGross(value, base.value, rate),
    ),
  );
}

function hasAny(test: (amount: LabelledAmount, ledger: Ledger) => boolean) {
  return ({ amounts, ledger }: Subject) => amounts.some((amount) => test(amount, ledger));
}

function hasOnly(test: (amount: LabelledAmount, ledger: Ledger) => boolean) {
  return ({ amounts, ledger }: Subject) =>
    amounts.length > 0 && amounts.every((amount) => test(amount, ledger));
}

function isUnprintedSum(test: (parts: LabelledAmount[], ledger: Ledger) => boolean) {
  return ({ amounts, sum, ledger }: Subject) =>
    amounts.length === 0 && sum !== undefined && test(sum.parts, ledger);
}

/** One part is as large as all others together, so it restates them. */
function countsTwice(parts: LabelledAmount[]): boolean {
  const sum = parts.reduce((total, { value }) => total + value, 0);
  return parts.some(({ value }) => value * 2 === sum);
}

/** Two taxes at one rate with different names, as CGST and SGST are. */
function areTwinTaxes([first, second, ...others]: LabelledAmount[]): boolean {
  if (!first || !second || others.length > 0 || first.value !== second.value) return false;
  const [firstLabel = '', secondLabel = ''] = [first, second].map(({ row }) =>
    row.foldedText.replace(/[^a-z]/g, ''),
  );
  return (
    firstLabel !== secondLabel && /[cs]gst|(?:central|state)gst/.test(firstLabel + secondLabel)
  );
}

const findEvidence = defineFeatures<Subject>('tax', {
  taxLabel: [3.5, hasAny(({ role, origin }) => role === 'tax' && origin !== 'table')],
  taxTotalLabel: [4.5, hasAny(({ role }) => role === 'taxTotal')],
  taxColumn: [3.5, hasAny(({ role, origin }) => role === 'tax' && origin === 'table')],
  includedLabel: [2, hasAny(({ role }) => role === 'totalWithTax')],
  unlabelled: [-3, hasOnly(({ role }) => role === 'unlabelled')],
  approximateLabel: [-2, hasOnly(({ isApproximate }) => isApproximate)],
  wordyLabel: [-1, hasOnly(({ unknownLetterCount }) => unknownLetterCount > 10)],
  labelAbove: [-1.5, hasOnly(({ origin }) => origin === 'above')],
  malformed: [-4.5, hasOnly((amount, ledger) => !isWellFormed(amount, ledger))],
  withoutDecimals: [-1.5, hasOnly(({ form }) => form === 'whole')],
  negative: [-1.5, hasOnly(({ isNegative }) => isNegative)],
  foreignCurrency: [-3, hasOnly(({ isForeign }) => isForeign === true)],
  besideRate: [0.5, hasAny(({ row }) => row.rates.length > 0)],
  matchesOwnRate: [1.5, hasAny(matchesOwnRate)],
  zero: [-0.5, ({ value }) => value === 0],
  zeroBesideOtherTax: [-2, ({ value, allParts }) => value === 0 && allParts.length > 0],
  oneOfSeveralParts: [
    -1.5,
    ({ value, sum, allParts }) => !sum && allParts.some((part) => part.value !== value),
  ],
  printedSum: [2.5, ({ amounts, sum }) => amounts.length > 0 && sum !== undefined],
  unprintedSum: [4, isUnprintedSum(() => true)],
  sumOfVerifiedParts: [
    3,
    isUnprintedSum(
      (parts, ledger) =>
        !countsTwice(parts) &&
        parts.every((part) => part.origin === 'table' || matchesOwnRate(part, ledger)),
    ),
  ],
  sumWithApproximateLabel: [
    -2,
    isUnprintedSum((parts) => parts.some((part) => part.isApproximate)),
  ],
  sumOfMixedOrigins: [
    -2,
    isUnprintedSum((parts) => new Set(parts.map(({ origin }) => origin)).size > 1),
  ],
  sumCountsTwice: [-4, isUnprintedSum((parts) => countsTwice(parts) && !areTwinTaxes(parts))],
  sumOfTwinTaxes: [4, isUnprintedSum(areTwinTaxes)],
});

/** Amounts without a legible label that stand where a tax would, or beside a rate that fits. */
function findUnlabelledTaxes(ledger: Ledger): LabelledAmount[] {
  const subtotals = getAmounts(ledger, 'subtotal', 'net', 'netTotal');
  const bridgesSubtotal = ({ value, row }: LabelledAmount) =>
    subtotals.some((subtotal) => {
      const rowGap = row.index - subtotal.row.index;
      const isBelow = rowGap > 0 && rowGap <= MAX_ROWS_BELOW_SUBTOTAL;
      return (
        isBelow &&
        isPrintedAs(ledger, subtotal.value + value, ...TOTAL_ROLES, ...PAYMENT_ROLES, 'unlabelled')
      );
    });
  return (ledger.amountsByRole.get('unlabelled') ?? []).filter(
    (amount) => amount.value > 0 && (bridgesSubtotal(amount) || matchesOwnRate(amount, ledger)),
  );
}

/** The printed taxes and their sums that are most likely the tax, before the total is considered. */
export function proposeTaxes(ledger: Ledger): TaxOption[] {
  const allParts = listTaxParts(ledger);
  const sums = listTaxSums(allParts);
  const amountsByValue = groupAmounts(
    [...getAmounts(ledger, 'taxTotal', 'tax', 'totalWithTax'), ...findUnlabelledTaxes(ledger)],
    ({ value }) => value,
  );
  const values = new Set([...amountsByValue.keys(), ...sums.map(({ value }) => value)]);
  const options = [...values].map((value) => {
    const amounts = amountsByValue.get(value) ?? [];
    const sum = sums.find((option) => option.value === value);
    const sources = amounts.length > 0 ? amounts.slice(0, 1) : (sum?.parts ?? []);
    return { value, sources, evidence: findEvidence({ value, amounts, sum, allParts, ledger }) };
  });
  return selectStrongest(options, MAX_OPTION_COUNT);
}
