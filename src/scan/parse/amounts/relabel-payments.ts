import { hasConcept } from '../tokens/keywords';
import type { LabelledAmount } from './label-amounts';
import { PAYMENT_ROLES, TOTAL_ROLES, type Role } from './roles';

const BILL_ROLES: Role[] = [...TOTAL_ROLES, 'subtotal', 'amount', 'fee'];
const STATED_TOTAL_ROLES: Role[] = ['total', 'finalTotal', 'totalWithTax', 'netTotal'];
/** The roles of `Balance`, `Refund` and an illegible label, any of which can stand for change. */
const POSSIBLE_CHANGE_ROLES: Role[] = ['due', 'amount', 'unlabelled'];
const MAX_AMOUNTS_ABOVE_CHANGE = 6;

/** Whether `amounts[index]` follows a payment, and is that payment less the bill above it. */
function isChange(amounts: LabelledAmount[], index: number): boolean {
  const change = amounts[index];
  const payment = amounts[index - 1];
  if (!change || !payment || change.value === 0 || change.row === payment.row) return false;
  if (!POSSIBLE_CHANGE_ROLES.includes(change.role) || !PAYMENT_ROLES.includes(payment.role))
    return false;
  const billValues = amounts
    .slice(Math.max(0, index - MAX_AMOUNTS_ABOVE_CHANGE), index - 1)
    .filter(({ value, role }) => value > 0 && BILL_ROLES.includes(role))
    .map(({ value }) => value);
  return !billValues.includes(payment.value) && billValues.at(-1) === payment.value - change.value;
}

/** Finds the change that is not called change, and the vouchers that pay rather than discount. */
export function relabelPayments(amounts: LabelledAmount[]): LabelledAmount[] {
  const lastTotalIndex = amounts.findLastIndex(
    ({ role, origin }) => origin !== 'table' && STATED_TOTAL_ROLES.includes(role),
  );
  return amounts.map((amount, index) => {
    const isBelowTotal = lastTotalIndex !== -1 && index > lastTotalIndex;
    const isVoucher = amount.role === 'discount' && hasConcept(amount.row.keywords, 'voucher');
    if (isVoucher && isBelowTotal && !amount.isNegative) return { ...amount, role: 'paid' };
    return isChange(amounts, index) ? { ...amount, role: 'change' } : amount;
  });
}
