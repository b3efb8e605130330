import type { Ledger } from '../amounts/ledger';
import { isTenderedLessChange } from '../amounts/payment-arithmetic';
import { PAYMENT_ROLES, TOTAL_ROLES } from '../amounts/roles';
import { countLetters } from '../layout/normalize-text';
import { findKeyword, hasConcept, selectKeywords } from '../tokens/keywords';
import { getPrices, type TokenRow } from '../tokens/tokenize-rows';

const TITLE_ROW_COUNT = 15;
/** Allows "Credit note No. 12", but not the sentences of a returns policy. */
const MAX_EXTRA_LETTER_COUNT = 3;

function hasRefundTitle(row: TokenRow): boolean {
  return row.cells.some((cell) => {
    const keyword = findKeyword(selectKeywords(row, cell), 'refund');
    if (!keyword || keyword.isApproximate || getPrices(row).length > 0) return false;
    const textAfter = row.foldedText.slice(keyword.end, cell.end).replace(/\S*\d\S*/g, '');
    return (
      countLetters(row.foldedText.slice(cell.start, keyword.start)) === 0 &&
      countLetters(textAfter) <= MAX_EXTRA_LETTER_COUNT &&
      !textAfter.startsWith('.')
    );
  });
}

/** Whether the minus sign of `total` is a speck: it is the only one, and `total` was paid in. */
export function hasStrayMinus(ledger: Ledger, total: number): boolean {
  const negativeAmounts = ledger.amounts.filter(
    ({ isNegative, role, form }) =>
      isNegative && form === 'exact' && role !== 'discount' && role !== 'rounding',
  );
  const amounts = ledger.amountsByValue.get(total) ?? [];
  return (
    negativeAmounts.length === 1 &&
    amounts.some(({ role, isNegative }) => isNegative && TOTAL_ROLES.includes(role)) &&
    amounts.some(({ role, isNegative }) => !isNegative && PAYMENT_ROLES.includes(role)) &&
    ledger.amounts.some(({ role }) => role === 'unlabelled' || role === 'subtotal')
  );
}

/** Whether `total` was paid back: it is negative, labelled as a refund, or under such a title. */
export function isRefundSlip(rows: TokenRow[], ledger: Ledger, total: number | undefined): boolean {
  // Change from a payment proves a purchase, even when OCR reads a speck as a minus sign.
  if (!total || isTenderedLessChange(total, ledger)) return false;
  const amounts = ledger.amountsByValue.get(total) ?? [];
  const totals = amounts.filter(({ role }) => TOTAL_ROLES.includes(role));
  const decidingAmounts = totals.length > 0 ? totals : amounts;
  if (decidingAmounts.length === 0) return false;
  const hasRefundLabel = amounts.some(
    ({ row, unknownLetterCount }) =>
      unknownLetterCount <= MAX_EXTRA_LETTER_COUNT &&
      hasConcept(
        row.keywords.filter(({ isApproximate }) => !isApproximate),
        'refund',
      ),
  );
  const titleRowCount = Math.min(TITLE_ROW_COUNT, decidingAmounts[0]?.row.index ?? 0);
  return (
    hasRefundLabel ||
    (decidingAmounts.every(({ isNegative }) => isNegative) && !hasStrayMinus(ledger, total)) ||
    rows.slice(0, titleRowCount).some(hasRefundTitle)
  );
}
