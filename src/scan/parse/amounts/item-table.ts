import { getHorizontalGap } from '../layout/row';
import { hasConcept, selectKeywords } from '../tokens/keywords';
import { getPrices, type TokenRow } from '../tokens/tokenize-rows';
import { isItemHeading, type LabelledAmount } from './label-amounts';
import { classifyLabel, type Role } from './roles';

const MAX_ITEM_ROW_COUNT = 40;
const COLUMN_ROLES: Role[] = ['tax', 'net', 'netTotal', 'discount'];

/** In the row that sums an item table, the heading of each column says what was summed. */
export function labelColumnSums(
  amounts: LabelledAmount[],
  row: TokenRow,
  rows: TokenRow[],
): LabelledAmount[] {
  if (getPrices(row).length < 2 || !hasConcept(row.keywords, 'total')) return amounts;
  const heading = rows
    .slice(Math.max(0, row.index - MAX_ITEM_ROW_COUNT), row.index)
    .findLast(isItemHeading);
  if (!heading || heading.cells.length < 3) return amounts;
  return amounts.map((amount) => {
    const cell = heading.cells.find((column) => getHorizontalGap(row, amount, heading, column) < 0);
    const role = classifyLabel(cell ? selectKeywords(heading, cell) : []);
    return amount.role === 'total' && COLUMN_ROLES.includes(role)
      ? { ...amount, role, origin: 'table' }
      : amount;
  });
}
