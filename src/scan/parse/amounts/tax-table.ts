import { getHorizontalGap } from '../layout/row';
import { hasConcept } from '../tokens/keywords';
import { getPrices, type TokenRow } from '../tokens/tokenize-rows';
import { isItemHeading, type LabelledAmount } from './label-amounts';
import { PAYMENT_ROLES, type Role } from './roles';
import { isTaxInGross, isTaxOnNet, MAX_TAX_RATE } from './tax-rates';

type Columns = Partial<Record<'net' | 'tax' | 'gross', LabelledAmount>>;

const MAX_TABLE_ROW_COUNT = 6;
const MAX_COLUMN_COUNT = 5;
const NON_TABLE_ROLES: Role[] = [...PAYMENT_ROLES, 'change', 'tip', 'discount', 'unrelated'];

function findHeading(rows: TokenRow[], { index }: TokenRow): TokenRow | undefined {
  const heading = rows
    .slice(Math.max(0, index - MAX_TABLE_ROW_COUNT), index)
    .findLast(
      (row) =>
        hasConcept(row.keywords, 'tax', 'net', 'gross', 'itemColumn') &&
        getPrices(row).length === 0,
    );
  return heading && !isItemHeading(heading) ? heading : undefined;
}

function solveBySum(prices: LabelledAmount[]): Columns | null {
  for (const net of prices) {
    for (const tax of prices.filter(({ value }) => value <= (net.value * MAX_TAX_RATE) / 99)) {
      const gross = prices.findLast((price) => price.value === net.value + tax.value);
      if (gross && new Set([net, tax, gross]).size === 3) return { net, tax, gross };
    }
  }
  return null;
}

function solveByRate(prices: LabelledAmount[], row: TokenRow): Columns | null {
  for (const base of prices) {
    for (const tax of prices.filter(({ value }) => value < base.value)) {
      // A table's rate column often has its percent sign only in the heading.
      const bareRates = row.amounts
        .filter(({ start }) => start !== base.start && start !== tax.start)
        .map(({ start, end }) => parseFloat(row.text.slice(start, end).replace(',', '.')));
      for (const rate of [...row.rates, ...bareRates].filter((value) => value <= MAX_TAX_RATE)) {
        if (isTaxOnNet(tax.value, base.value, rate)) return { net: base, tax };
        if (isTaxInGross(tax.value, base.value, rate)) return { gross: base, tax };
      }
    }
  }
  return null;
}

function solveBySize(prices: LabelledAmount[], row: TokenRow): Columns {
  const startsWithRate =
    prices.length > 2 && row.rates.length === 0 && (prices[0]?.value ?? 0) % 50 === 0;
  const [tax, net, gross] = prices.slice(startsWithRate ? 1 : 0).sort((a, b) => a.value - b.value);
  return { tax, net, gross };
}

/** For a row in which only one amount was recognised: is it under the heading of the tax column? */
function isInTaxColumn(price: LabelledAmount, heading: TokenRow): boolean {
  const columnHeadings = heading.keywords.filter((keyword) =>
    hasConcept([keyword], 'tax', 'net', 'gross', 'amount', 'total', 'taxBase'),
  );
  const headingsAbove = columnHeadings.filter(
    (keyword) => getHorizontalGap(price.row, price, heading, keyword) < 0,
  );
  return columnHeadings.length > 1 && hasConcept(headingsAbove, 'tax');
}

function findColumns(amounts: LabelledAmount[], row: TokenRow, rows: TokenRow[]): Columns | null {
  const prices = amounts.filter(({ form }) => form === 'exact');
  const [firstPrice] = prices;
  if (!firstPrice || prices.length > MAX_COLUMN_COUNT) return null;
  if (prices.some(({ role }) => NON_TABLE_ROLES.includes(role))) return null;
  const heading = findHeading(rows, row);
  if (prices.length === 1) {
    const isTax = heading && firstPrice.role === 'unlabelled' && isInTaxColumn(firstPrice, heading);
    return isTax ? { tax: firstPrice } : null;
  }
  const isTaxRow = heading !== undefined || hasConcept(row.keywords, 'tax');
  if (!isTaxRow && row.rates.length === 0 && !hasConcept(row.keywords, 'total', 'finalTotal')) {
    return null;
  }
  const columns = solveBySum(prices) ?? solveByRate(prices, row);
  if (columns || !isTaxRow) return columns;
  const { tax, net, gross } = solveBySize(prices, row);
  return tax && net && tax.value <= net.value / 3 ? { tax, net, gross } : null;
}

/**
 * Relabels the `amounts` of `row` if it belongs to a tax table. The columns come in any order, so
 * they are told apart by arithmetic: net + tax = gross, or rate × base = tax.
 */
export function labelTaxColumns(
  amounts: LabelledAmount[],
  row: TokenRow,
  rows: TokenRow[],
): LabelledAmount[] {
  const columns = findColumns(amounts, row, rows);
  if (!columns) return amounts;
  const isSumRow = hasConcept(row.keywords, 'total', 'finalTotal') && row.rates.length === 0;
  return (['net', 'tax', 'gross'] as const).flatMap((column) => {
    const amount = columns[column];
    const role = column === 'tax' && isSumRow ? 'taxTotal' : column;
    return amount
      ? [{ ...amount, role, origin: 'table', isApproximate: false, unknownLetterCount: 0 }]
      : [];
  });
}
