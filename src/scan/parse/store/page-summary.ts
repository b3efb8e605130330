import { computeMedian } from '../../../model/median';
import { createTextKey } from '../layout/normalize-text';
import { hasConcept } from '../tokens/keywords';
import { isAddressLine, isStreetLine, isWebAddress } from './line-kinds';
import { followsIntro, isPricedRow, type Name } from './list-names';
import { isInCustomerBlock } from './parties';
import type { Segment } from './segments';

export type PageSummary = ReturnType<typeof summarizePage>;

/** What the evidence for a store's name is measured on. */
export interface NameOnPage {
  name: Name;
  page: PageSummary;
}

const LEADING_NAME_COUNT = 6;
/** A till roll is narrower than this many characters, and an invoice is wider. */
const MIN_INVOICE_WIDTH = 70;

/** `plainNames` are the single lines that are not an address, a phone number or the like. */
export function summarizePage(segments: Segment[], plainNames: Name[], domainNames: Name[]) {
  const left = Math.min(...segments.map((segment) => segment.left));
  const right = Math.max(...segments.map((segment) => segment.right));
  const characterWidth = computeMedian(
    segments.map((line) => (line.right - line.left) / line.foldedText.length),
    1,
  );
  const wordNames = plainNames.filter(({ foldedText }) =>
    /[a-z]{3}|[a-z] ?[&.] ?[a-z]|[^ -~]{2}/.test(foldedText),
  );
  const leadingNames = wordNames.slice(0, LEADING_NAME_COUNT);
  const listKeys = (test: (name: Name) => boolean) => plainNames.filter(test).map(({ key }) => key);
  const pricedRows = segments.map(({ row }) => row).filter(isPricedRow);
  const firstPriceRowIndex = pricedRows[0]?.index ?? Infinity;
  const firstSumRow = pricedRows.find(({ keywords }) => hasConcept(keywords, 'subtotal', 'total'));
  const isInItemList = ({ row }: Segment) =>
    row.index > firstPriceRowIndex && row.index < (firstSumRow?.index ?? 0);
  return {
    firstPriceRowIndex,
    isInItemList,
    medianHeight: computeMedian(
      segments.map(({ height }) => height),
      1,
    ),
    centerX: (left + right) / 2,
    width: right - left,
    isInvoiceWide: right - left > MIN_INVOICE_WIDTH * characterWidth,
    firstStreetRowIndex: segments.find(isStreetLine)?.row.index ?? Infinity,
    leadingNames,
    leadingSegments: leadingNames.map(({ firstLine }) => firstLine.segment),
    plainNameBySegment: new Map(plainNames.map((name) => [name.firstLine.segment, name])),
    /** The lines that can mention the store again. Items and web addresses are left out. */
    mentions: segments
      .filter(
        (segment) => !isPricedRow(segment.row) && !isInItemList(segment) && !isWebAddress(segment),
      )
      .map((segment) => ({
        segment,
        key: createTextKey(segment.foldedText),
        isAddress: isAddressLine(segment),
      })),
    domainNames,
    introducedKeys: listKeys(({ firstLine }) => followsIntro(firstLine)),
    customerKeys: listKeys(({ firstLine }) => isInCustomerBlock(firstLine.segment)),
  };
}
