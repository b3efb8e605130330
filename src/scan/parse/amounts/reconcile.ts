import { defineFeatures, type Evidence } from '../scoring/evidence';
import { listExtraSums } from './arithmetic';
import { getAmounts, isPrintedAs, type Ledger } from './ledger';
import { differsByMisreadDigit } from './misread-digits';
import { proposeTaxes, type TaxOption } from './propose-taxes';
import { proposeTotals, type TotalOption } from './propose-totals';
import { PAYMENT_ROLES, TOTAL_ROLES, type Role } from './roles';
import { getRowGrossValue } from './tax-arithmetic';
import { isTaxInGross } from './tax-rates';

/** One reading of both amounts. Null stands for a value that is not printed or not legible. */
export interface AmountPair {
  total: TotalOption | null;
  tax: TaxOption | null;
  evidence: Evidence[];
}

interface Subject {
  total: number;
  tax: number;
  taxSources: TaxOption['sources'];
  extraSums: number[];
  ledger: Ledger;
}

const BASE_ROLES: Role[] = ['subtotal', 'net', 'netTotal', 'total', 'amount', 'itemCount'];

/** subtotal + tax + tip + fees − discounts ± rounding = total */
function addsUp({ total, tax, extraSums, ledger }: Subject): boolean {
  return extraSums.some(
    (extra) => tax + extra !== 0 && isPrintedAs(ledger, total - tax - extra, ...BASE_ROLES),
  );
}

/** The same sum on a till that rounds to 0.05 or a whole unit without printing the difference. */
function addsUpWhenRounded({ total, tax, extraSums, ledger }: Subject): boolean {
  if (total % 5 !== 0) return false;
  const tolerance = total % 100 === 0 && tax > 500 ? 50 : 2;
  return getAmounts(ledger, 'subtotal', 'net').some(
    ({ value }) =>
      value !== total &&
      extraSums.some((extra) => Math.abs(value + tax + extra - total) <= tolerance),
  );
}

/** subtotal + tax = total, but for one digit of the subtotal. */
function addsUpWithMisreadBase(subject: Subject): boolean {
  const { total, tax, ledger } = subject;
  return (
    !addsUp(subject) &&
    getAmounts(ledger, 'subtotal', 'amount').some(({ value }) =>
      differsByMisreadDigit(value, total - tax, ledger),
    )
  );
}

/** A hotel bill lists each night's taxes among the charges, and its total is their sum. */
function arePartsInColumnSum({ total, taxSources, ledger }: Subject): boolean {
  if (taxSources.length < 2 || taxSources.length !== ledger.amountsByRole.get('tax')?.length)
    return false;
  const firstTotal = ledger.amountsByValue.get(total)?.[0];
  const charges = ledger.amounts.filter(
    ({ row, form }) => form === 'exact' && row.index < (firstTotal?.row.index ?? 0),
  );
  const chargeSum = charges.reduce((sum, { value }) => sum + value, 0);
  return chargeSum === total && taxSources.every((source) => charges.includes(source));
}

/** The gross amounts of the tax table's rows come to the total. */
function tableAddsUp({ total, taxSources, ledger }: Subject): boolean {
  if (taxSources.length < 2) return false;
  return taxSources.reduce((sum, tax) => sum + getRowGrossValue(tax, ledger), 0) === total;
}

/** One part of a summed tax already explains the total, so the other parts are something else. */
function addsUpWithOnePart(subject: Subject): boolean {
  const { total, taxSources, ledger } = subject;
  return (
    taxSources.length > 1 &&
    !addsUp(subject) &&
    taxSources.some(({ value }) => isPrintedAs(ledger, total - value, ...BASE_ROLES))
  );
}

const findTaxedEvidence = defineFeatures<Subject>('pair', {
  addsUp: [3.5, addsUp],
  addsUpWhenRounded: [2, (subject) => !addsUp(subject) && addsUpWhenRounded(subject)],
  addsUpWithMisreadBase: [1.5, addsUpWithMisreadBase],
  addsUpWithOnePart: [-2.5, addsUpWithOnePart],
  partsAreInColumnSum: [5, arePartsInColumnSum],
  tableAddsUp: [3, tableAddsUp],
  netIsPrinted: [1, ({ total, tax, ledger }) => ledger.amountsByValue.has(total - tax)],
  matchesRate: [
    2,
    ({ total, tax, ledger }) => ledger.rates.some((rate) => isTaxInGross(tax, total, rate)),
  ],
  totalIsBeforeTax: [
    -3,
    ({ total, tax, extraSums, ledger }) =>
      extraSums.some(
        (extra) =>
          tax + extra > 0 &&
          isPrintedAs(ledger, total + tax + extra, ...TOTAL_ROLES, ...PAYMENT_ROLES, 'gross'),
      ),
  ],
  highTaxShare: [-3, ({ total, tax }) => tax > total * 0.22],
  impossibleTaxShare: [-4, ({ total, tax }) => tax > total * 0.45],
  lowTaxShare: [-1, ({ total, tax }) => tax < total * 0.01],
});

const findUntaxedEvidence = defineFeatures<Subject>('pair', {
  addsUpWithoutTax: [
    1,
    (subject) => addsUp(subject) || isPrintedAs(subject.ledger, subject.total, 'subtotal', 'net'),
  ],
});

const findAbsenceEvidence = defineFeatures<Omit<AmountPair, 'evidence'>>('pair', {
  noTotal: [1.5, ({ total }) => total === null],
  noTax: [0.5, ({ tax }) => tax === null],
  taxWithoutTotal: [-0.5, ({ total, tax }) => total === null && tax !== null],
});

/** Stage 4: pairs each total with each tax, and weighs the pair by the receipt's arithmetic. */
export function proposeAmountPairs(ledger: Ledger): AmountPair[] {
  const extraSums = listExtraSums(ledger);
  const taxes = [...proposeTaxes(ledger), null];
  const createPair = (total: TotalOption | null, tax: TaxOption | null): AmountPair => {
    const evidence = [...findAbsenceEvidence({ total, tax }), ...(tax?.evidence ?? [])];
    if (total) {
      const subject = {
        total: total.amount.value,
        tax: tax?.value ?? 0,
        taxSources: tax?.sources ?? [],
        extraSums,
        ledger,
      };
      const findPairEvidence = subject.tax > 0 ? findTaxedEvidence : findUntaxedEvidence;
      evidence.push(...total.evidence, ...findPairEvidence(subject));
    }
    return { total, tax, evidence };
  };
  return [...proposeTotals(ledger), null].flatMap((total) =>
    taxes
      .filter((tax) => !total || !tax || tax.value <= total.amount.value)
      .map((tax) => createPair(total, tax)),
  );
}
