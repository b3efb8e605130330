import { defineFeatures, selectStrongest, type Evidence } from '../scoring/evidence';
import { hasConcept } from '../tokens/keywords';
import type { LabelledAmount } from './label-amounts';
import { getAmounts, groupAmounts, isWellFormed, type Ledger } from './ledger';
import type { Role } from './roles';
import { listTaxParts, listTaxSums, type TaxSum } from './tax-parts';
import { findUnlabelledTaxes, isRateOfRowAbove, matchesOwnRate } from './tax-arithmetic';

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
const TAX_ROLES: Role[] = ['taxTotal', 'tax', 'totalWithTax'];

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
  return parts.some(({ value }) => value * 2 === sum) && !areDifferentTaxes(parts);
}

/** Equal amounts both count when they are in one row, or in adjacent rows with different names. */
function areDifferentTaxes(parts: LabelledAmount[]): boolean {
  const getName = ({ row }: LabelledAmount) => row.foldedText.replace(/[^a-z]/g, '');
  return parts.some((part, index) => {
    const next = parts[index + 1];
    if (next?.value !== part.value || next.origin !== part.origin) return false;
    return (
      next.row === part.row ||
      (next.row.index === part.row.index + 1 && getName(next) !== getName(part))
    );
  });
}

const findEvidence = defineFeatures<Subject>('tax', {
  taxLabel: [3.5, hasAny(({ role, origin }) => role === 'tax' && origin !== 'table')],
  taxTotalLabel: [4.5, hasAny(({ role }) => role === 'taxTotal')],
  taxColumn: [3.5, hasAny(({ role, origin }) => role === 'tax' && origin === 'table')],
  includedLabel: [2, hasAny(({ role }) => role === 'totalWithTax')],
  unlabelled: [-3, hasOnly(({ role }) => !TAX_ROLES.includes(role))],
  besideTaxWord: [
    1.5,
    hasOnly(
      ({ role, row }) => !TAX_ROLES.includes(role) && hasConcept(row.keywords, 'tax', 'including'),
    ),
  ],
  approximateLabel: [-2, hasOnly(({ isApproximate }) => isApproximate)],
  wordyLabel: [-1, hasOnly(({ unknownLetterCount }) => unknownLetterCount > 10)],
  labelAbove: [-1.5, hasOnly(({ origin }) => origin === 'above')],
  malformed: [-4.5, hasOnly((amount, ledger) => !isWellFormed(amount, ledger))],
  withoutDecimals: [-1.5, hasOnly(({ form }) => form === 'whole')],
  negative: [-1.5, hasOnly(({ isNegative }) => isNegative)],
  foreignCurrency: [-3, hasOnly(({ isForeign }) => isForeign === true)],
  besideRate: [0.5, hasAny(({ row }) => row.rates.length > 0)],
  matchesOwnRate: [1.5, hasAny(matchesOwnRate)],
  rateOfRowAbove: [2, hasAny(isRateOfRowAbove)],
  zero: [-0.5, ({ value }) => value === 0],
  zeroBesideOtherTax: [-2, ({ value, allParts }) => value === 0 && allParts.length > 0],
  oneOfSeveralParts: [
    -1.5,
    ({ value, sum, allParts }) => !sum && allParts.some((part) => part.value !== value),
  ],
  oneRowOfTable: [
    -1.5,
    ({ value, sum, amounts, allParts }) =>
      !sum &&
      amounts.every(({ origin, role }) => origin === 'table' && role === 'tax') &&
      allParts.some((part) => part.value !== value && part.origin === 'table'),
  ],
  repeatedPart: [
    -1.5,
    ({ value, allParts }) =>
      allParts.length > 3 && allParts.filter((part) => part.value === value).length > 1,
  ],
  printedSum: [2.5, ({ amounts, sum }) => amounts.length > 0 && sum !== undefined],
  unprintedSum: [4, isUnprintedSum(() => true)],
  sumLeavesOutPart: [
    -2,
    ({ amounts, sum, allParts }) =>
      amounts.length === 0 &&
      allParts.some(({ value }) => !sum?.parts.some((part) => part.value === value)),
  ],
  sumStartsAmongItems: [
    -2,
    isUnprintedSum((parts, ledger) =>
      getAmounts(ledger, 'subtotal')
        .slice(0, 1)
        .some(({ row }) => parts.some((part) => part.row.index < row.index)),
    ),
  ],
  sumWithRepair: [-3, isUnprintedSum((parts) => parts.some(({ form }) => form === 'repaired'))],
  sumWithRepeats: [
    -2,
    isUnprintedSum((parts) => new Set(parts.map(({ value }) => value)).size < parts.length),
  ],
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
  sumCountsTwice: [-4, isUnprintedSum(countsTwice)],
  sumOfEqualTaxes: [3.5, isUnprintedSum(areDifferentTaxes)],
  sumOfAllParts: [
    1,
    ({ amounts, sum, allParts }) => amounts.length === 0 && sum?.parts.length === allParts.length,
  ],
});

/** The likeliest of the printed taxes and their sums, before the total is considered. */
export function proposeTaxes(ledger: Ledger): TaxOption[] {
  const possibleParts = listTaxParts(ledger);
  const allParts = possibleParts.filter((part) => isWellFormed(part, ledger));
  const sums = listTaxSums(possibleParts);
  const amountsByValue = groupAmounts(
    [...getAmounts(ledger, ...TAX_ROLES), ...findUnlabelledTaxes(ledger)],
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
