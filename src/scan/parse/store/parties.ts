import { countLetters } from '../layout/normalize-text';
import { findKeyword, hasConcept, type Keyword } from '../tokens/keywords';
import { getLineDistance, listNeighbors, type Segment } from './segments';

type Party = 'seller' | 'customer';

const MAX_BLOCK_LINE_COUNT = 4;
/** In line heights. A larger distance starts a new block. */
const MAX_BLOCK_LINE_DISTANCE = 2.4;
const LABEL_ENDING = /^\s?(?:details|info\w*|name|\/[^:]*|\(.*\))?[\s.]?(?::|$)/;

/** The label of `party`, if `segment` is one or starts with one: "Bill to", "Customer: Ada". */
export function findPartyLabel(segment: Segment, party: Party): Keyword | null {
  const { row, start, end, keywords } = segment;
  const label = findKeyword(keywords, party);
  if (!label || /[a-z\d]/.test(row.foldedText.slice(start, label.start))) return null;
  const continuesGreeting =
    label.end - label.start <= 2 &&
    segment.above !== undefined &&
    hasConcept(segment.above.keywords, 'greeting');
  if (continuesGreeting) return null;
  const isPhrase =
    row.text.slice(label.start, label.end).includes(' ') && label.end - label.start > 5;
  return isPhrase || LABEL_ENDING.test(row.foldedText.slice(label.end, end)) ? label : null;
}

function isBareLabel(segment: Segment, party: Party): boolean {
  const label = findPartyLabel(segment, party);
  if (!label) return false;
  const textAfter = segment.row.foldedText.slice(label.end, segment.end).replace(LABEL_ENDING, '');
  return countLetters(textAfter) === 0 && !/\d/.test(textAfter);
}

function startsBlock(segment: Segment): boolean {
  return !segment.above || getLineDistance(segment.above, segment) > MAX_BLOCK_LINE_DISTANCE;
}

/** Whether `segment` is the value of a label to its left, rather than the next column of text. */
function isBesideLabel({ previous }: Segment, party: Party): boolean {
  if (!previous || !isBareLabel(previous, party)) return false;
  const { below } = previous;
  return !below || below.foldedText.endsWith(':') || startsBlock(below);
}

/** Whether the label of `party` is at the start of `segment`, to its left or directly above it. */
export function followsPartyLabel(segment: Segment, party: Party): boolean {
  return (
    findPartyLabel(segment, party) !== null ||
    isBesideLabel(segment, party) ||
    (segment.above !== undefined && isBareLabel(segment.above, party))
  );
}

/** Whether `segment` is in the block of text that a label such as "Bill to" heads. */
export function isInCustomerBlock(segment: Segment): boolean {
  for (const line of [segment, ...listNeighbors(segment, 'above', MAX_BLOCK_LINE_COUNT)]) {
    if (findPartyLabel(line, 'seller') || hasConcept(line.keywords, 'storeIntro')) return false;
    if (followsPartyLabel(line, 'customer')) return true;
    if (startsBlock(line)) return false;
  }
  return false;
}

/** The lines below `segment` in its block of text. */
export function listBlockBelow(segment: Segment, maxCount: number): Segment[] {
  const lines = listNeighbors(segment, 'below', maxCount);
  const nextBlockIndex = lines.findIndex(startsBlock);
  return nextBlockIndex === -1 ? lines : lines.slice(0, nextBlockIndex);
}
