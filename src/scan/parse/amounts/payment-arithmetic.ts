import { getAmounts, getPositiveValues, isPrintedAs, isWellFormed, type Ledger } from './ledger';
import { PAYMENT_ROLES, SUM_ROLES } from './roles';

const MAX_PAYMENT_ROW_GAP = 7;

/** tendered − change = total */
export function isTenderedLessChange(total: number, ledger: Ledger): boolean {
  return getPositiveValues(ledger, 'change').some((change) =>
    isPrintedAs(ledger, total + change, ...PAYMENT_ROLES, 'unlabelled', 'amount'),
  );
}

/** value − change = a printed total, so `value` is what was handed over. */
export function isTendered(value: number, ledger: Ledger): boolean {
  return getPositiveValues(ledger, 'change').some((change) =>
    isPrintedAs(ledger, value - change, ...SUM_ROLES, 'fee'),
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

/** two or more payments below it − change = total */
export function isSumOfPayments(total: number, ledger: Ledger): boolean {
  const rowIndex = ledger.amountsByValue.get(total)?.[0]?.row.index ?? Infinity;
  const payments = getAmounts(ledger, ...PAYMENT_ROLES)
    .filter((payment) => payment.row.index > rowIndex && isWellFormed(payment, ledger))
    .filter(({ value }) => value > 0 && value !== total);
  const paymentSum = payments.reduce((sum, { value }) => sum + value, 0);
  const changes = [0, ...getPositiveValues(ledger, 'change')];
  return payments.length > 1 && changes.includes(paymentSum - total);
}

/** total − a payment = value, so `value` is what remains to be paid, or the change. */
export function isRemainder(value: number, ledger: Ledger): boolean {
  return getPositiveValues(ledger, ...PAYMENT_ROLES).some((payment) =>
    isPrintedAs(ledger, value + payment, 'total', 'finalTotal', 'totalWithTax', 'gross'),
  );
}
