/** No country's tax on a purchase is higher, in percent. */
export const MAX_TAX_RATE = 28;

/** Tills round the tax of each item, so the sum can be off by a minor unit or two. */
function isClose(tax: number, expectedTax: number): boolean {
  return tax > 0 && Math.abs(tax - expectedTax) <= (tax < 50 ? 1 : 2);
}

export function isTaxOnNet(tax: number, net: number, rate: number): boolean {
  return isClose(tax, (net * rate) / 100);
}

export function isTaxInGross(tax: number, gross: number, rate: number): boolean {
  return isClose(tax, (gross * rate) / (100 + rate));
}
