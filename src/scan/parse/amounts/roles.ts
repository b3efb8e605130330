import { findKeyword, hasConcept, type Keyword } from '../tokens/keywords';
import type { Concept } from '../words/word-list';

/** What an amount is, going by its label alone. */
export type Role =
  | 'finalTotal'
  | 'total'
  | 'totalWithTax' // "Total includes GST" is followed by the total on some tills, the tax on others
  | 'netTotal' // Before tax in Europe, but the final amount in much of Asia
  | 'due'
  | 'amount'
  | 'subtotal'
  | 'net'
  | 'gross'
  | 'tax'
  | 'taxTotal'
  | 'tip'
  | 'fee'
  | 'discount'
  | 'rounding'
  | 'itemCount'
  | 'paid'
  | 'cash'
  | 'card'
  | 'change'
  | 'unrelated'
  | 'unlabelled';

export const TOTAL_ROLES: Role[] = ['finalTotal', 'total', 'totalWithTax', 'netTotal', 'due'];
export const SUM_ROLES: Role[] = [...TOTAL_ROLES, 'subtotal', 'amount', 'gross'];
export const PAYMENT_ROLES: Role[] = ['paid', 'cash', 'card'];

const TOTAL_CONCEPTS: Concept[] = ['total', 'finalTotal', 'due'];

/** Labels that mean the same whatever stands beside them. The first one present decides. */
const PLAIN_ROLES: [Concept, Role][] = [
  ['subtotal', 'subtotal'],
  ['card', 'card'],
  ['cash', 'cash'],
  ['finalTotal', 'finalTotal'],
  ['due', 'due'],
  ['fee', 'fee'],
  ['paid', 'paid'],
  ['transfer', 'paid'],
  ['itemCount', 'itemCount'],
  ['total', 'total'],
  ['gross', 'gross'],
  ['amount', 'amount'],
  ['refund', 'amount'],
];

/** Word order tells "Total incl. VAT" from "VAT included in total" and "Total VAT". */
function classifyTaxLabel(label: Keyword[], tax: Keyword): Role {
  if (hasConcept(label, 'excluding')) return 'net';
  const including = findKeyword(label, 'including');
  const sum = findKeyword(label, ...TOTAL_CONCEPTS, 'subtotal', 'amount', 'gross', 'paid');
  if (including && sum && sum.start < tax.start) return 'totalWithTax';
  if (hasConcept(label, 'subtotal')) return 'subtotal';
  const wordsBefore = label.filter(
    ({ start }) => start < Math.min(tax.start, including?.start ?? Infinity),
  );
  if (including && hasConcept(wordsBefore, 'fee')) return 'fee';
  if (including && hasConcept(wordsBefore, 'discount')) return 'discount';
  if (!including && tax === label.at(-1) && hasConcept(wordsBefore, 'net')) return 'net';
  return hasConcept(label, 'total', 'finalTotal') && !including ? 'taxTotal' : 'tax';
}

export function classifyLabel(label: Keyword[]): Role {
  if (label.length === 0) return 'unlabelled';
  const has = (...concepts: Concept[]) => hasConcept(label, ...concepts);
  const isTotal = has(...TOTAL_CONCEPTS);
  if (has('unrelated', 'earlierBalance', 'suggestion')) return 'unrelated';
  if (has('change')) return 'change';
  if (has('taxBase')) return 'net';
  const tax = findKeyword(label, 'tax');
  if (tax) return classifyTaxLabel(label, tax);
  if (has('excluding') && (isTotal || has('subtotal'))) return 'subtotal';
  if (has('including') && isTotal) return has('rounding') ? 'finalTotal' : 'total';
  if (has('rounding')) return isTotal ? 'finalTotal' : 'rounding';
  if (has('discount', 'voucher')) return has('subtotal') ? 'subtotal' : 'discount';
  if (has('tip')) return 'tip';
  if (has('net') && !has('due')) return 'netTotal';
  return PLAIN_ROLES.find(([concept]) => has(concept))?.[1] ?? 'unlabelled';
}
