import { getHorizontalGap, spansOverlap, type Span } from '../layout/row';
import { findKeyword, hasConcept, selectKeywords } from '../tokens/keywords';
import { getPrices, type TokenRow } from '../tokens/tokenize-rows';
import { isItemHeading, type LabelledAmount } from './label-amounts';
import { classifyLabel, type Role } from './roles';
import { isTaxInGross, isTaxOnNet, MAX_TAX_RATE } from './tax-rates';

const MAX_ITEM_ROW_COUNT = 40;
const COLUMN_ROLES: Role[] = ['tax', 'net', 'netTotal', 'discount'];

function findItemHeading(row: TokenRow, rows: TokenRow[]): TokenRow | undefined {
  const heading = rows
    .slice(Math.max(0, row.index - MAX_ITEM_ROW_COUNT), row.index)
    .findLast(isItemHeading);
  return heading && heading.cells.length >= 3 ? heading : undefined;
}

function findColumnRole(span: Span, row: TokenRow, heading: TokenRow): Role {
  const cell = heading.cells.find((column) => getHorizontalGap(row, span, heading, column) < 0);
  return classifyLabel(cell ? selectKeywords(heading, cell) : []);
}

/** Whether `row` is an item with a code such as `VAT 20%` in the tax column, which is no label. */
export function isItemWithTaxCode(row: TokenRow, rows: TokenRow[]): boolean {
  const taxWord = findKeyword(row.keywords, 'tax');
  if (!taxWord || hasConcept(row.keywords, 'total', 'finalTotal')) return false;
  const cell = row.cells.slice(1).find((column) => spansOverlap(column, taxWord));
  const heading = cell && row.cells.length > 3 && findItemHeading(row, rows);
  if (!heading) return false;
  const isBelowSum = rows
    .slice(heading.index + 1, row.index)
    .some(({ keywords }) => hasConcept(keywords, 'subtotal', 'total', 'net', 'taxBase'));
  return (
    !isBelowSum &&
    findColumnRole(cell, row, heading) === 'tax' &&
    row.text.slice(cell.start, cell.end).includes('%')
  );
}

/** In the row that sums an item table, the heading of each column says what was summed. */
export function labelColumnSums(
  amounts: LabelledAmount[],
  row: TokenRow,
  rows: TokenRow[],
): LabelledAmount[] {
  if (getPrices(row).length < 2 || !hasConcept(row.keywords, 'total')) return amounts;
  const heading = findItemHeading(row, rows);
  if (!heading) return amounts;
  return amounts.map((amount) => {
    const role = findColumnRole(amount, row, heading);
    return amount.role === 'total' && COLUMN_ROLES.includes(role)
      ? { ...amount, role, origin: 'table' }
      : amount;
  });
}

/** Whether `amount` is in the tax column of an item table, and its row's arithmetic agrees. */
function isItemTax(amount: LabelledAmount, rows: TokenRow[]): boolean {
  const { value, row, form } = amount;
  const prices = getPrices(row).map((price) => price.value);
  const bases = prices.filter((price) => value <= (price * MAX_TAX_RATE) / 100);
  if (form !== 'exact' || value === 0 || bases.length === 0) return false;
  const heading = findItemHeading(row, rows);
  if (!heading || !hasConcept(heading.keywords, 'tax')) return false;
  const matchesRate = (base: number) =>
    [...row.rates, ...heading.rates].some(
      (rate) => isTaxOnNet(value, base, rate) || isTaxInGross(value, base, rate),
    );
  const columnRole = findColumnRole(amount, row, heading);
  // A heading such as `VAT 7%` can span the base and the tax, and be above the base only.
  if (columnRole === 'unlabelled') return heading.rates.length > 0 && bases.some(matchesRate);
  return (
    columnRole === 'tax' && bases.some((base) => prices.includes(base + value) || matchesRate(base))
  );
}

/** Labels the tax column of the item table, when no tax is printed anywhere else. */
export function labelItemTaxes(amounts: LabelledAmount[], rows: TokenRow[]): LabelledAmount[] {
  const hasTax = amounts.some(
    ({ role, form }) => form === 'exact' && (role === 'tax' || role === 'taxTotal'),
  );
  if (hasTax) return amounts;
  return amounts.map((amount) =>
    isItemTax(amount, rows)
      ? { ...amount, role: 'tax', origin: 'table', unknownLetterCount: 0 }
      : amount,
  );
}
