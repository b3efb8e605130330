import { hasConcept } from '../tokens/keywords';
import type { LabelledAmount } from './label-amounts';
import { getAmounts, isPrintedAs, type Ledger } from './ledger';
import { PAYMENT_ROLES, TOTAL_ROLES, type Role } from './roles';
import { isTaxInGross, isTaxOnNet } from './tax-rates';

const MAX_ROWS_BELOW_SUBTOTAL = 3;
const BASE_ROLES: Role[] = ['subtotal', 'net', 'gross', 'amount', ...TOTAL_ROLES];

/** rate × base = tax, with the rate in the tax's own row. */
export function matchesOwnRate({ value, row }: LabelledAmount, ledger: Ledger): boolean {
  return row.rates.some((rate) =>
    getAmounts(ledger, ...BASE_ROLES).some(
      (base) => isTaxOnNet(value, base.value, rate) || isTaxInGross(value, base.value, rate),
    ),
  );
}

/** The same without any known label: the base is in the row above, and base + tax is printed. */
export function isRateOfRowAbove({ value, row }: LabelledAmount, ledger: Ledger): boolean {
  return row.rates.some((rate) =>
    getAmounts(ledger, 'unlabelled').some(
      (base) =>
        base.row.index === row.index - 1 &&
        isTaxOnNet(value, base.value, rate) &&
        ledger.amountsByValue.has(base.value + value),
    ),
  );
}

/** The gross amount in the tax table's row of `tax`: the printed one, or net + tax. */
export function getRowGrossValue(
  { row, value, isNegative }: LabelledAmount,
  ledger: Ledger,
): number {
  const base = getAmounts(ledger, 'gross', 'net').find((amount) => amount.row === row);
  const gross = (base?.value ?? NaN) + (base?.role === 'net' ? value : 0);
  return isNegative ? -gross : gross;
}

/** The gross amount of each rate in the tax table. */
export function listRateGrossValues(ledger: Ledger): number[] {
  const taxes = getAmounts(ledger, 'tax').filter(({ origin }) => origin === 'table');
  return [...new Set(taxes.flatMap((tax) => getRowGrossValue(tax, ledger) || []))];
}

/** Amounts without a legible label that stand where a tax would, or beside a rate that fits. */
export function findUnlabelledTaxes(ledger: Ledger): LabelledAmount[] {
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
  const unlabelledAmounts = ledger.amountsByRole.get('unlabelled') ?? [];
  return [...unlabelledAmounts, ...getAmounts(ledger, 'net', 'total', 'amount')].filter(
    (amount) => {
      if (amount.origin === 'table') return false;
      const isBesideTaxWord =
        amount.form === 'exact' && hasConcept(amount.row.keywords, 'tax', 'including');
      return (
        isBesideTaxWord ||
        (amount.value > 0 &&
          (bridgesSubtotal(amount) ||
            matchesOwnRate(amount, ledger) ||
            isRateOfRowAbove(amount, ledger)))
      );
    },
  );
}
