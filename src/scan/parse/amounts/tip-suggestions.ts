import { hasConcept } from '../tokens/keywords';
import type { TokenRow } from '../tokens/tokenize-rows';

const MIN_TIP_RATE = 10;
const NEARBY_ROW_COUNT = 4;

function hasTipRate({ rates, keywords }: TokenRow): boolean {
  return (
    rates.some((rate) => rate >= MIN_TIP_RATE && Number.isInteger(rate)) &&
    !hasConcept(keywords, 'tax', 'discount', 'fee')
  );
}

/** Whether `row` is one of several that show what a tip, and the total with it, would come to. */
export function isTipSuggestion(row: TokenRow, rows: TokenRow[]): boolean {
  if (!hasTipRate(row)) return false;
  const firstIndex = Math.max(0, row.index - NEARBY_ROW_COUNT);
  const nearbyRows = rows.slice(firstIndex, row.index + NEARBY_ROW_COUNT);
  const rateCount = new Set(nearbyRows.filter(hasTipRate).flatMap(({ rates }) => rates)).size;
  const keywords = nearbyRows.flatMap((nearbyRow) => nearbyRow.keywords);
  if (hasConcept(keywords, 'tip', 'suggestion')) return rateCount >= 2;
  return rateCount >= 3 && !hasConcept(keywords, 'tax', 'net');
}
