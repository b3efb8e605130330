import { getHorizontalGap } from '../layout/row';
import { hasConcept, selectKeywords, type Keyword } from '../tokens/keywords';
import { getPrices, type TokenRow } from '../tokens/tokenize-rows';
import { isInItemHeading, isItemHeading, type LabelledAmount } from './label-amounts';
import { PAYMENT_ROLES, TOTAL_ROLES, type Role } from './roles';
import {
  MAX_PLAIN_COLUMN_COUNT,
  solveByArithmetic,
  solveBySize,
  solveBySum,
  type Columns,
} from './solve-columns';

const MAX_TABLE_ROW_COUNT = 6;
const MAX_COLUMN_COUNT = 8;
const NON_TABLE_ROLES: Role[] = [...PAYMENT_ROLES, 'change', 'tip', 'discount', 'unrelated'];

function listColumnHeadings({ keywords }: TokenRow): Keyword[] {
  return keywords.filter((keyword) =>
    hasConcept(
      [keyword],
      'tax',
      'net',
      'gross',
      'amount',
      'total',
      'taxBase',
      'including',
      'excluding',
    ),
  );
}

function namesTaxColumns(row: TokenRow): boolean {
  return hasConcept(row.keywords, 'tax', 'net', 'gross') && listColumnHeadings(row).length > 1;
}

function isPaymentTermsHeading({ keywords }: TokenRow): boolean {
  return hasConcept(keywords, 'discount', 'unrelated') && hasConcept(keywords, 'deadline');
}

function listRowsAbove({ index }: TokenRow, rows: TokenRow[]): TokenRow[] {
  return rows.slice(Math.max(0, index - MAX_TABLE_ROW_COUNT), index);
}

/** The nearest table heading above `tableRow`, if it is that of a tax table. */
function findHeading(tableRow: TokenRow, rows: TokenRow[]): TokenRow | undefined {
  const heading = listRowsAbove(tableRow, rows).findLast(
    (row) =>
      getPrices(row).length === 0 &&
      (namesTaxColumns(row) || isItemHeading(row) || isPaymentTermsHeading(row)),
  );
  return heading && namesTaxColumns(heading) && !isInItemHeading(heading, rows)
    ? heading
    : undefined;
}

/** For a row in which only one price was recognised: is it under the heading of the tax column? */
function solveByPosition(
  [price, ...otherPrices]: LabelledAmount[],
  heading: TokenRow,
): Columns | null {
  if (price?.origin === 'row' && price.role !== 'unlabelled' && price.role !== 'total') return null;
  if (!price || otherPrices.length > 0) return null;
  if (price.origin === 'above' && TOTAL_ROLES.includes(price.role)) return null;
  const headingsAbove = listColumnHeadings(heading).filter(
    (keyword) => getHorizontalGap(price.row, price, heading, keyword) < 0,
  );
  return hasConcept(headingsAbove, 'tax') ? { tax: price } : null;
}

/** In a wide row of sums, other columns add up too (goods + freight = net), so headings decide. */
function isLabelledRowOfSums(prices: LabelledAmount[]): boolean {
  const roles = prices.filter(({ origin }) => origin === 'above').map(({ role }) => role);
  return (
    prices.length > MAX_PLAIN_COLUMN_COUNT &&
    roles.includes('tax') &&
    roles.some((role) => TOTAL_ROLES.includes(role))
  );
}

/** The sum row of a table with one rate repeats the base and the tax above it. */
function isRepeatingSumRow(row: TokenRow, rows: TokenRow[]): boolean {
  const rowAbove = rows[row.index - 1];
  if (!rowAbove || !hasConcept(row.keywords, 'total')) return false;
  const valuesAbove = getPrices(rowAbove).map(({ value }) => value);
  return getPrices(row).every(({ value }) => valuesAbove.includes(value));
}

function findColumns(amounts: LabelledAmount[], row: TokenRow, rows: TokenRow[]): Columns | null {
  const prices = amounts.filter(({ form }) => form === 'exact');
  if (prices.length === 0 || prices.length > MAX_COLUMN_COUNT) return null;
  if (isLabelledRowOfSums(prices)) return null;
  if (prices.some(({ role, origin }) => origin === 'row' && NON_TABLE_ROLES.includes(role)))
    return null;
  const heading = findHeading(row, rows);
  if (heading || hasConcept(row.keywords, 'tax')) {
    const pricesWithRepairs = amounts
      .filter(({ form }) => form !== 'whole')
      .slice(-MAX_COLUMN_COUNT);
    return (
      solveByArithmetic(prices, row) ??
      solveByArithmetic(pricesWithRepairs, row) ??
      solveBySize(prices, row) ??
      (heading ? solveByPosition(prices, heading) : null)
    );
  }
  // Items can have the same arithmetic (price − discount = amount), but they come before the total.
  const endsItems = (other: TokenRow) =>
    hasConcept(other.keywords, 'total', 'finalTotal', 'subtotal', 'change') &&
    getPrices(other).length > 0;
  const isBelowSum = listRowsAbove(row, rows).some(endsItems);
  if (isBelowSum && isRepeatingSumRow(row, rows))
    return solveBySum(prices) ?? solveBySize(prices, row);
  const isBelowItems = isBelowSum || endsItems(row);
  if (isBelowItems)
    return row.rates.length > 0 ? solveByArithmetic(prices, row) : solveBySum(prices);
  return row.rates.length > 0 ? solveBySum(prices) : null;
}

/** Invoices set their block of totals beside the tax table, so a row can end with one of those. */
function findAdjacentTotal(amounts: LabelledAmount[], row: TokenRow): LabelledAmount | undefined {
  const prices = amounts.filter(({ form }) => form === 'exact');
  const [previousPrice, lastPrice] = prices.slice(-2);
  if (prices.length < 3 || !previousPrice || !lastPrice) return undefined;
  const countLabelCells = (start: number, end: number) =>
    row.cells.filter(
      (cell) => cell.start > start && cell.end < end && selectKeywords(row, cell).length > 0,
    ).length;
  const isOnlyLabelledColumn =
    countLabelCells(previousPrice.end, lastPrice.start) > 0 &&
    countLabelCells(prices[0]?.end ?? 0, previousPrice.start) === 0;
  return isOnlyLabelledColumn ? lastPrice : undefined;
}

/**
 * The `amounts` of `row` as net, tax and gross, or null when it is no row of a tax table. Columns
 * come in any order, so arithmetic tells them apart: net + tax = gross, or rate × base = tax.
 */
export function labelTaxColumns(
  amounts: LabelledAmount[],
  row: TokenRow,
  rows: TokenRow[],
): LabelledAmount[] | null {
  const adjacentTotal = findAdjacentTotal(amounts, row);
  const tableAmounts = amounts.filter((amount) => amount !== adjacentTotal);
  const columns = findColumns(tableAmounts, row, rows);
  if (!columns) return null;
  const isSumRow =
    hasConcept(row.keywords, 'total', 'finalTotal') && row.rates.length === 0 && !adjacentTotal;
  const roles = {
    net: 'net',
    tax: isSumRow ? 'taxTotal' : 'tax',
    gross: isSumRow ? 'totalWithTax' : 'gross',
  } as const;
  const columnAmounts = (['net', 'tax', 'gross'] as const).flatMap<LabelledAmount>((column) => {
    const amount = columns[column];
    if (!amount) return [];
    // The table's arithmetic has confirmed any repair.
    return {
      ...amount,
      role: roles[column],
      form: 'exact',
      origin: 'table',
      isApproximate: false,
      unknownLetterCount: 0,
    };
  });
  return adjacentTotal ? [...columnAmounts, adjacentTotal] : columnAmounts;
}
