import { computeMedian } from '../../../model/median';
import type { LabelledAmount } from './label-amounts';
import { PAYMENT_ROLES, TOTAL_ROLES, type Role } from './roles';

const BILL_ROLES: Role[] = [...TOTAL_ROLES, 'subtotal', 'card'];

/** What an amount with each role is instead, when it is most of the bill. */
const LARGE_AMOUNT_ROLES: Partial<Record<Role, Role>> = {
  tax: 'net',
  taxTotal: 'totalWithTax',
  rounding: 'finalTotal',
};

/** Tax and rounding are small parts of a bill, so a large amount with such a label is a sum. */
export function relabelBySize(amounts: LabelledAmount[]): LabelledAmount[] {
  const billValues = amounts
    .filter(({ role, form, value }) => form === 'exact' && value > 0 && BILL_ROLES.includes(role))
    .map(({ value }) => value);
  const typicalBill = computeMedian(billValues, Infinity);
  const largestValue = amounts
    .filter(({ form, role }) => form === 'exact' && !PAYMENT_ROLES.includes(role))
    .reduce((largest, { value }) => Math.max(largest, value), 0);
  return amounts.map((amount) => {
    const isLargestSum = amount.role === 'taxTotal' && amount.value === largestValue;
    const isLarge = amount.value > typicalBill * 0.45 || isLargestSum;
    const role = isLarge ? LARGE_AMOUNT_ROLES[amount.role] : undefined;
    return role ? { ...amount, role } : amount;
  });
}
