import { countLetters, createTextKey } from '../layout/normalize-text';
import { defineFeatures } from '../scoring/evidence';
import { selectKeywords } from '../tokens/keywords';
import {
  isAddressLine,
  isContactLine,
  isInCustomerBlock,
  isRegistrationLine,
  isStreetLine,
} from './line-kinds';
import { followsIntro, followsSellerLabel, isPricedRow, type Name } from './list-names';
import { listNeighbors, type Segment } from './segments';

export type PageSummary = ReturnType<typeof summarizePage>;

interface Subject {
  name: Name;
  page: PageSummary;
}

const MIN_MATCH_LENGTH = 4;

/** `plainNames` are the single lines that are not an address, a phone number or the like. */
export function summarizePage(segments: Segment[], plainNames: Name[], domainNames: Name[]) {
  const heights = segments.map(({ height }) => height).sort((a, b) => a - b);
  const findRowIndex = (test: (segment: Segment) => boolean) =>
    segments.find(test)?.row.index ?? Infinity;
  const wordNames = plainNames.filter(({ foldedText }) =>
    /[a-z]{3}|[a-z]&[a-z]|[^ -~]{2}/.test(foldedText),
  );
  const left = Math.min(...segments.map((segment) => segment.left));
  const right = Math.max(...segments.map((segment) => segment.right));
  return {
    medianHeight: heights[Math.floor(heights.length / 2)] ?? 1,
    centerX: (left + right) / 2,
    width: right - left,
    firstPriceRowIndex: findRowIndex(({ row }) => isPricedRow(row)),
    firstStreetRowIndex: findRowIndex(isStreetLine),
    leadingSegments: wordNames.slice(0, 6).map(({ firstLine }) => firstLine.segment),
    segmentKeys: segments.map((segment) => ({ segment, key: createTextKey(segment.foldedText) })),
    domainNames,
    introducedKeys: plainNames
      .filter(({ firstLine }) => followsIntro(firstLine))
      .map(({ key }) => key),
    customerKeys: plainNames
      .filter(({ firstLine }) => isInCustomerBlock(firstLine.segment))
      .map(({ key }) => key),
  };
}

function countOtherMentions({ name, page }: Subject, text: string): number {
  if (countLetters(text) < MIN_MATCH_LENGTH) return 0;
  return page.segmentKeys.filter(
    ({ segment, key }) =>
      key.includes(text) && !name.lines.some((line) => line.segment === segment),
  ).length;
}

function sharesStart(a: string, b: string): boolean {
  const length = Math.min(a.length, b.length, 7);
  return length >= 3 && a.slice(0, length) === b.slice(0, length);
}

function listDomainKeys({ name, page }: Subject): string[] {
  return page.domainNames
    .filter(
      ({ firstLine }) =>
        !page.domainNames.includes(name) && firstLine.segment !== name.firstLine.segment,
    )
    .map(({ key }) => key);
}

export function resemblesDomain(subject: Subject): boolean {
  const key = subject.name.key.replace(/^the/, '');
  return listDomainKeys(subject).some(
    (domain) =>
      sharesStart(domain.replace(/^the/, ''), key) ||
      (key.length > MIN_MATCH_LENGTH && domain.includes(key)),
  );
}

function hasLineBelow(count: number, test: (segment: Segment) => boolean) {
  return ({ name }: Subject) => listNeighbors(name.lastLine.segment, 'below', count).some(test);
}

/** The rest of the name's line, such as the address in a letterhead. */
function getTextAfter({ lastLine: { segment, end } }: Name) {
  const keywords = selectKeywords(segment.row, { start: end, end: segment.end });
  return { foldedText: segment.row.foldedText.slice(end, segment.end), keywords };
}

function getRelativeSize({ name, page }: Subject): number {
  const heightSum = name.lines.reduce((sum, { segment }) => sum + segment.height, 0);
  return Math.max(-1, Math.min(1.2, Math.log2(heightSum / name.lines.length / page.medianHeight)));
}

function isCentered({ name, page }: Subject): boolean {
  const { left, right } = name.firstLine.segment;
  return Math.abs((left + right) / 2 - page.centerX) < page.width * 0.1;
}

function getRowIndex({ name }: Subject): number {
  return name.firstLine.segment.row.index;
}

/** What the position of a name, and the rest of the receipt, say about it. */
export const findPlacementEvidence = defineFeatures<Subject>('store', {
  firstText: [2, ({ name, page }) => name.firstLine.segment === page.leadingSegments[0]],
  secondText: [0.7, ({ name, page }) => name.firstLine.segment === page.leadingSegments[1]],
  depth: [-0.6, (subject) => Math.log2(1 + Math.min(16, getRowIndex(subject)))],
  belowFirstPrice: [-1, (subject) => getRowIndex(subject) >= subject.page.firstPriceRowIndex],
  belowFirstStreet: [-0.7, (subject) => getRowIndex(subject) > subject.page.firstStreetRowIndex],
  besidePrice: [-3, ({ name }) => isPricedRow(name.firstLine.segment.row)],
  sharesRow: [
    -0.5,
    ({ name: { firstLine } }) =>
      firstLine.segment.cells.length < firstLine.segment.row.cells.length,
  ],
  centered: [0.5, isCentered],
  size: [1.2, getRelativeSize],
  largestHeading: [
    0.5,
    ({ name, page }) =>
      page.leadingSegments.every(({ height }) => height <= name.firstLine.segment.height),
  ],
  streetDirectlyBelow: [1.2, hasLineBelow(1, isStreetLine)],
  addressBelow: [0.8, hasLineBelow(3, isAddressLine)],
  contactBelow: [0.7, hasLineBelow(6, isContactLine)],
  registrationBelow: [1, hasLineBelow(1, isRegistrationLine)],
  streetDirectlyAbove: [
    -1.5,
    ({ name }) => listNeighbors(name.firstLine.segment, 'above', 1).some(isStreetLine),
  ],
  addressInLine: [2, ({ name }) => isAddressLine(getTextAfter(name))],
  registrationInLine: [1, ({ name }) => isRegistrationLine(getTextAfter(name))],
  branchNumber: [0.7, ({ name }) => /^[\s#-]+\d+$/.test(getTextAfter(name).foldedText)],
  afterIntro: [4, ({ name }) => followsIntro(name.firstLine)],
  resemblesIntroduced: [
    1,
    ({ name, page }) =>
      !followsIntro(name.firstLine) &&
      page.introducedKeys.some((key) => sharesStart(key, name.key)),
  ],
  afterSellerLabel: [5, ({ name }) => followsSellerLabel(name.firstLine)],
  customer: [
    -5,
    ({ name, page }) =>
      isInCustomerBlock(name.firstLine.segment) || page.customerKeys.includes(name.key),
  ],
  repeated: [1.2, (subject) => countOtherMentions(subject, subject.name.key) > 0],
  startRepeated: [
    0.7,
    (subject) => Math.min(2, countOtherMentions(subject, subject.name.key.slice(0, 6))),
  ],
  equalsDomain: [1.5, (subject) => listDomainKeys(subject).includes(subject.name.key)],
  resemblesDomain: [2, resemblesDomain],
  isDomain: [2.5, ({ name, page }) => page.domainNames.includes(name)],
});
