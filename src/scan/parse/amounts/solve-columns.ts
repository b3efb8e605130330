import type { TokenRow } from '../tokens/tokenize-rows';
import type { LabelledAmount } from './label-amounts';
import { isTaxInGross, isTaxOnNet, MAX_TAX_RATE } from './tax-rates';

export type Columns = Partial<Record<'net' | 'tax' | 'gross', LabelledAmount>>;

/** Rate, net, tax and gross. A wider table also has discounts or charges. */
export const MAX_PLAIN_COLUMN_COUNT = 4;

export function solveBySum(amounts: LabelledAmount[]): Columns | null {
  for (const net of amounts) {
    for (const tax of amounts.filter(({ value }) => value <= (net.value * MAX_TAX_RATE) / 100)) {
      const gross = amounts.findLast(({ value }) => value === net.value + tax.value);
      const isDiscount = tax.isNegative && !net.isNegative && !gross?.isNegative;
      if (gross && !isDiscount && new Set([net.end, tax.end, gross.end]).size === 3)
        return { net, tax, gross };
    }
  }
  return null;
}

function solveByRate(amounts: LabelledAmount[], row: TokenRow): Columns | null {
  // Largest first: in `6.00 26.00 1.56` the rate and the base also multiply the other way round.
  for (const base of [...amounts].sort((a, b) => b.value - a.value)) {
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

/** A zero-rated row repeats one amount, and has 0.00 in every other column. */
function solveByZeroTax(amounts: LabelledAmount[]): Columns | null {
  return new Set(amounts.map(({ value }) => value)).size <= 2 ? solveBySum(amounts) : null;
}

/** In a wide table a discount adds up as a tax does, so the rate decides there. */
export function solveByArithmetic(amounts: LabelledAmount[], row: TokenRow): Columns | null {
  const nonZeroAmounts = amounts.filter(({ value }) => value > 0);
  return amounts.length > MAX_PLAIN_COLUMN_COUNT
    ? (solveByRate(amounts, row) ?? solveBySum(nonZeroAmounts) ?? solveByZeroTax(amounts))
    : (solveBySum(nonZeroAmounts) ?? solveByRate(amounts, row) ?? solveBySum(amounts));
}

export function solveBySize(prices: LabelledAmount[], row: TokenRow): Columns | null {
  if (prices.length > MAX_PLAIN_COLUMN_COUNT || row.rates.length > 1) return null;
  const firstValue = prices[0]?.value ?? 0;
  const looksLikeRate = firstValue % 50 === 0 && firstValue <= MAX_TAX_RATE * 100;
  const startsWithRate = prices.length > 2 && row.rates.length === 0 && looksLikeRate;
  const [tax, net, gross] = prices.slice(startsWithRate ? 1 : 0).sort((a, b) => a.value - b.value);
  return tax && net && tax.value <= net.value / 3 ? { tax, net, gross } : null;
}
