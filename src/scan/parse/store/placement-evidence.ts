import { defineFeatures } from '../scoring/evidence';
import { hasConcept, selectKeywords } from '../tokens/keywords';
import { isAddressLine, isContactLine, isRegistrationLine, isStreetLine } from './line-kinds';
import { isPricedRow, isWrappable, type Name } from './list-names';
import type { NameOnPage } from './page-summary';
import { listBlockBelow } from './parties';
import { listNeighbors, type Segment } from './segments';
import { hasLegalSuffix } from './wording-evidence';

const ADDRESS_BLOCK_LINE_COUNT = 7;

function hasLineBelow(count: number, test: (segment: Segment) => boolean) {
  return ({ name }: NameOnPage) => listNeighbors(name.lastLine.segment, 'below', count).some(test);
}

/** The rest of the name's line, such as the address in a letterhead. */
function getTextAfter({ lastLine: { segment, end } }: Name) {
  const keywords = selectKeywords(segment.row, { start: end, end: segment.end });
  return { foldedText: segment.row.foldedText.slice(end, segment.end), keywords };
}

function getRelativeSize({ name, page }: NameOnPage): number {
  const heightSum = name.lines.reduce((sum, { segment }) => sum + segment.height, 0);
  return Math.max(-1, Math.min(1.2, Math.log2(heightSum / name.lines.length / page.medianHeight)));
}

function isCentered({ name, page }: NameOnPage): boolean {
  const { left, right } = name.firstLine.segment;
  return Math.abs((left + right) / 2 - page.centerX) < page.width * 0.1;
}

function getRowIndex({ name }: NameOnPage): number {
  return name.firstLine.segment.row.index;
}

/** Whether `upper` and `lower` look like two lines of one logo: large, and of one size. */
function isOneLogo({ page }: NameOnPage, upper?: Segment, lower?: Segment): boolean {
  if (!upper || !lower || !isWrappable(upper, lower)) return false;
  const minHeight = Math.min(upper.height, lower.height);
  return (
    [upper, lower].every(({ foldedText }) => /^\D{3,14}$/.test(foldedText)) &&
    minHeight > 1.2 * page.medianHeight &&
    Math.max(upper.height, lower.height) < 1.4 * minHeight
  );
}

function isRegistrationOnly(line: Segment): boolean {
  return isRegistrationLine(line) && !hasConcept(line.keywords, 'legalSuffix');
}

/** The line after the name is the first of the address, phone or registration lines. */
function endsHeading({ name, page }: NameOnPage): boolean {
  const { below, row } = name.lastLine.segment;
  if (!below || row.index >= page.firstStreetRowIndex) return false;
  return isAddressLine(below) || isContactLine(below) || isRegistrationOnly(below);
}

/** A line such as "Wood Fired Pizza", directly under the first line of the heading. */
function describesLineAbove({ name, page }: NameOnPage): boolean {
  const { segment } = name.firstLine;
  const [firstSegment] = page.leadingSegments;
  if (!firstSegment || segment.above !== firstSegment || !isWrappable(firstSegment, segment))
    return false;
  return hasConcept(name.keywords, 'businessType', 'descriptor') && !hasLegalSuffix(name);
}

function hasBusinessDetails({ name }: NameOnPage): boolean {
  return [
    getTextAfter(name),
    ...listBlockBelow(name.lastLine.segment, ADDRESS_BLOCK_LINE_COUNT),
  ].some((line) => isContactLine(line) || isRegistrationLine(line));
}

/** A footer lists the company beside its register, tax and bank details. */
function isInLegalFooter({ name, page }: NameOnPage): boolean {
  const { segment } = name.firstLine;
  return (
    segment.row.index > page.firstPriceRowIndex &&
    [segment, ...listNeighbors(segment, 'below', 2)].some(({ row }) =>
      hasConcept(row.keywords, 'registration', 'thirdParty', 'contact'),
    )
  );
}

/** The customer's block has an address, and no phone, tax or bank details. */
function hasAddressOnly(subject: NameOnPage): boolean {
  return (
    hasLineBelow(3, isStreetLine)(subject) &&
    !hasBusinessDetails(subject) &&
    !isInLegalFooter(subject)
  );
}

/** What the position and type size of a name say about it. */
export const findPlacementEvidence = defineFeatures<NameOnPage>('store', {
  firstText: [
    1.5,
    ({ name, page }) =>
      name.firstLine.segment.row.index <= (page.leadingSegments[0]?.row.index ?? -1),
  ],
  secondText: [0.5, ({ name, page }) => name.firstLine.segment === page.leadingSegments[1]],
  depth: [-0.6, (subject) => Math.log2(1 + Math.min(16, getRowIndex(subject)))],
  belowFirstStreet: [-0.7, (subject) => getRowIndex(subject) > subject.page.firstStreetRowIndex],
  besidePrice: [-3, ({ name }) => isPricedRow(name.firstLine.segment.row)],
  amongItems: [
    -2,
    ({ name }) =>
      [name.firstLine.segment.above, name.lastLine.segment.below].some(
        (line) => line && isPricedRow(line.row),
      ),
  ],
  inItemList: [-2, ({ name, page }) => page.isInItemList(name.firstLine.segment)],
  sharesRow: [
    -0.5,
    ({ name: { firstLine }, page }) =>
      !page.isInvoiceWide && firstLine.segment.cells.length < firstLine.segment.row.cells.length,
  ],
  centered: [0.7, (subject) => !subject.page.isInvoiceWide && isCentered(subject)],
  size: [0.8, getRelativeSize],
  logoContinuesAbove: [
    -1.5,
    (subject) =>
      isOneLogo(subject, subject.name.firstLine.segment.above, subject.name.firstLine.segment),
  ],
  logoContinuesBelow: [
    -1.5,
    (subject) =>
      isOneLogo(subject, subject.name.lastLine.segment, subject.name.lastLine.segment.below),
  ],
  describesLineAbove: [-2, describesLineAbove],
  numberedName: [
    2.5,
    (subject) =>
      isStreetLine(subject.name) &&
      !hasConcept(subject.name.keywords, 'street') &&
      hasLineBelow(3, isStreetLine)(subject),
  ],
  endsHeading: [0.8, endsHeading],
  streetDirectlyBelow: [0.5, hasLineBelow(1, isStreetLine)],
  addressBelow: [1, hasLineBelow(4, isAddressLine)],
  contactBelow: [0.3, hasLineBelow(6, isContactLine)],
  registrationBelow: [1, hasLineBelow(1, isRegistrationOnly)],
  streetDirectlyAbove: [
    -1.5,
    ({ name }) => listNeighbors(name.firstLine.segment, 'above', 1).some(isStreetLine),
  ],
  streetInLine: [1.5, ({ name }) => isStreetLine(getTextAfter(name))],
  postalCodeInLine: [
    -2,
    ({ name }) =>
      isAddressLine(name.lastLine.segment) &&
      !isStreetLine(getTextAfter(name)) &&
      !hasLegalSuffix(name),
  ],
  registrationInLine: [1.5, ({ name }) => isRegistrationLine(getTextAfter(name))],
  branchNumber: [
    1,
    ({ name }) => !name.lastLine.isShortened && /^[\s#-]+\d+$/.test(getTextAfter(name).foldedText),
  ],
});

/** An invoice shows two parties. Only the sender's block has business details. */
export const findInvoiceEvidence = defineFeatures<NameOnPage>('invoice', {
  legalSuffix: [1, ({ name }) => hasLegalSuffix(name)],
  businessDetails: [1.5, hasBusinessDetails],
  addressOnly: [-1.5, hasAddressOnly],
  senderLine: [
    2,
    ({ name }) => isAddressLine(getTextAfter(name)) && isStreetLine(getTextAfter(name)),
  ],
  legalFooter: [3.5, (subject) => hasLegalSuffix(subject.name) && isInLegalFooter(subject)],
  wrapped: [-1.5, ({ name }) => name.lines.length - 1],
  size: [0.7, getRelativeSize],
});
