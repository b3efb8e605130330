import type { LabelledAmount } from './label-amounts';
import { groupAmounts, isWellFormed, type Ledger } from './ledger';

export interface TaxSum {
  value: number;
  parts: LabelledAmount[];
}

/** Taxes that are further apart than this belong to different blocks, such as a summary. */
const MAX_ROW_GAP = 2;
const MAX_PART_COUNT = 40;

/** The amounts that are labelled as a single tax, or as the tax at one rate. */
export function listTaxParts(ledger: Ledger): LabelledAmount[] {
  return (ledger.amountsByRole.get('tax') ?? [])
    .filter((amount) => isWellFormed(amount, ledger) || amount.form === 'repaired')
    .filter(({ value, isForeign }) => value > 0 && !isForeign)
    .slice(-MAX_PART_COUNT);
}

function splitIntoBlocks(parts: LabelledAmount[]): LabelledAmount[][] {
  const blocks: LabelledAmount[][] = [];
  for (const part of parts) {
    const block = blocks.at(-1) ?? [];
    const previous = block.at(-1);
    if (previous && part.row.index - previous.row.index <= MAX_ROW_GAP) block.push(part);
    else blocks.push([part]);
  }
  return blocks;
}

function addParts(parts: LabelledAmount[]): TaxSum {
  const value = parts.reduce((sum, part) => sum + (part.isNegative ? -part.value : part.value), 0);
  return { value, parts };
}

/**
 * The ways to add up printed taxes: each block of adjacent rows, where CGST and SGST are equal but
 * both count, and all different values on the receipt, where a repeated value counts once.
 */
export function listTaxSums(parts: LabelledAmount[]): TaxSum[] {
  const distinctParts = [...groupAmounts(parts, ({ value }) => value).values()].flatMap((group) =>
    group.slice(0, 1),
  );
  const groups = [...splitIntoBlocks(parts), distinctParts].flatMap((group) => {
    // The largest may be the printed sum of the others, and a repaired number may be no amount.
    const largestValue = Math.max(...group.map(({ value }) => value));
    const largestPart = group.find(({ value }) => value === largestValue);
    return [
      group,
      group.filter(({ form }) => form !== 'repaired'),
      group.filter((part) => part !== largestPart),
    ];
  });
  return [...groups, parts]
    .filter((group) => group.length > 1)
    .map(addParts)
    .filter(({ value }) => value > 0);
}
