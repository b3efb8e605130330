import { getHorizontalGap } from '../layout/row';
import { hasConcept, type Keyword } from '../tokens/keywords';
import { getPrices, type TokenRow } from '../tokens/tokenize-rows';
import { isItemHeading, type LabelledAmount } from './label-amounts';
import { PAYMENT_ROLES, type Role } from './roles';
import { isTaxInGross, isTaxOnNet, MAX_TAX_RATE } from './tax-rates';

type Columns = Partial<Record<'net' | 'tax' | 'gross', LabelledAmount>>;

const MAX_TABLE_ROW_COUNT = 6;
const MAX_COLUMN_COUNT = 5;
const NON_TABLE_ROLES: Role[] = [...PAYMENT_ROLES, 'due', 'change', 'tip', 'discount', 'unrelated'];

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

function findHeading(rowsAbove: TokenRow[]): TokenRow | undefined {
  const heading = rowsAbove.findLast((row) => {
    const namesColumns =
      hasConcept(row.keywords, 'tax', 'net', 'gross') && listColumnHeadings(row).length > 1;
    return (namesColumns || isItemHeading(row)) && getPrices(row).length === 0;
  });
  return heading && !isItemHeading(heading) ? heading : undefined;
}

function solveBySum(amounts: LabelledAmount[]): Columns | null {
  for (const net of amounts) {
    for (const tax of amounts.filter(({ value }) => value <= (net.value * MAX_TAX_RATE) / 100)) {
      const gross = amounts.findLast(({ value }) => value === net.value + tax.value);
      if (gross && new Set([net.end, tax.end, gross.end]).size === 3) return { net, tax, gross };
    }
  }
  return null;
}

function solveByRate(amounts: LabelledAmount[], row: TokenRow): Columns | null {
  for (const base of amounts) {
    for (const tax of amounts.filter(({ value, end }) => value < base.value && end !== base.end)) {
      // A table's rate column often has its percent sign only in the heading.
      const bareRates = row.amounts
        .filter(({ end }) => end !== base.end && end !== tax.end)
        .map(({ start, end }) => parseFloat(row.text.slice(start, end).replace(',', '.')));
      for (const rate of [...row.rates, ...bareRates].filter((value) => value <= MAX_TAX_RATE)) {
        if (isTaxOnNet(tax.value, base.value, rate)) return { net: base, tax };
        if (isTaxInGross(tax.value, base.value, rate)) return { gross: base, tax };
      }
    }
  }
  return null;
}

function solveBySize(prices: LabelledAmount[], row: TokenRow): Columns | null {
  const firstValue = prices[0]?.value ?? 0;
  const looksLikeRate = firstValue % 50 === 0 && firstValue <= MAX_TAX_RATE * 100;
  const startsWithRate = prices.length > 2 && row.rates.length === 0 && looksLikeRate;
  const [tax, net, gross] = prices.slice(startsWithRate ? 1 : 0).sort((a, b) => a.value - b.value);
  return tax && net && tax.value <= net.value / 3 ? { tax, net, gross } : null;
}

/** For a row in which only one price was recognised: is it under the heading of the tax column? */
function solveByPosition(
  [price, ...otherPrices]: LabelledAmount[],
  heading: TokenRow,
): Columns | null {
  if (price?.origin === 'row' && price.role !== 'unlabelled' && price.role !== 'total') return null;
  if (!price || otherPrices.length > 0) return null;
  const headingsAbove = listColumnHeadings(heading).filter(
    (keyword) => getHorizontalGap(price.row, price, heading, keyword) < 0,
  );
  return hasConcept(headingsAbove, 'tax') ? { tax: price } : null;
}

function findColumns(
  amounts: LabelledAmount[],
  row: TokenRow,
  rowsAbove: TokenRow[],
): Columns | null {
  const prices = amounts.filter(({ form }) => form === 'exact');
  if (prices.length === 0 || prices.length > MAX_COLUMN_COUNT) return null;
  if (prices.some(({ role, origin }) => origin === 'row' && NON_TABLE_ROLES.includes(role)))
    return null;
  const heading = findHeading(rowsAbove);
  const solveByArithmetic = (columns: LabelledAmount[]) =>
    solveBySum(columns) ?? solveByRate(columns, row);
  if (heading || hasConcept(row.keywords, 'tax')) {
    const pricesWithRepairs = amounts
      .filter(({ form }) => form !== 'whole')
      .slice(-MAX_COLUMN_COUNT);
    return (
      solveByArithmetic(prices) ??
      solveByArithmetic(pricesWithRepairs) ??
      solveBySize(prices, row) ??
      (heading ? solveByPosition(prices, heading) : null)
    );
  }
  // Items can have the same arithmetic (price − discount = amount), but they come before the total.
  const isBelowItems = [...rowsAbove, row].some(
    (other) =>
      hasConcept(other.keywords, 'total', 'finalTotal', 'subtotal', 'change') &&
      getPrices(other).length > 0,
  );
  if (isBelowItems) return row.rates.length > 0 ? solveByArithmetic(prices) : solveBySum(prices);
  return row.rates.length > 0 ? solveBySum(prices) : null;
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
  const rowsAbove = rows.slice(Math.max(0, row.index - MAX_TABLE_ROW_COUNT), row.index);
  const columns = findColumns(amounts, row, rowsAbove);
  if (!columns) return null;
  const isSumRow = hasConcept(row.keywords, 'total', 'finalTotal') && row.rates.length === 0;
  const roles = {
    net: 'net',
    tax: isSumRow ? 'taxTotal' : 'tax',
    gross: isSumRow ? 'totalWithTax' : 'gross',
  } as const;
  return (['net', 'tax', 'gross'] as const).flatMap((column) => {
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
}
