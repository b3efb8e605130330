import leven from 'leven';
import { countLetters, createTextKey } from '../layout/normalize-text';
import { defineFeatures } from '../scoring/evidence';
import { hasConcept } from '../tokens/keywords';
import { isBrandKey } from './brand-list';
import { followsIntro, precedesOutro, type Name } from './list-names';
import type { NameOnPage } from './page-summary';
import { followsPartyLabel, isInCustomerBlock } from './parties';
import { getGenericLength, hasLegalSuffix } from './wording-evidence';

const MIN_MATCH_LENGTH = 4;
const START_LENGTH = 7;
const LOGO_LINE_COUNT = 2;
const MIN_LOGO_HEIGHT_RATIO = 1.2;

function findMentions({ name, page }: NameOnPage, text: string) {
  if (countLetters(text) < MIN_MATCH_LENGTH - 1) return [];
  return page.mentions.filter(
    ({ segment, key }) =>
      (text.length < MIN_MATCH_LENGTH ? key.startsWith(text) : key.includes(text)) &&
      !name.lines.some((line) => line.segment === segment),
  );
}

function isMentionedInAddress(subject: NameOnPage, text: string): boolean {
  return findMentions(subject, createTextKey(text)).some(({ isAddress }) => isAddress);
}

function countMentions(subject: NameOnPage, text: string): number {
  return findMentions(subject, text).filter(
    ({ isAddress, segment }) => !isAddress || hasConcept(segment.keywords, 'legalSuffix'),
  ).length;
}

/** Whether two keys start alike, allowing one misread letter in a long start. */
function sharesStart(keyA: string, keyB: string): boolean {
  const [a = '', b = ''] = [keyA, keyB].map((key) => key.replace(/^the/, ''));
  const length = Math.min(a.length, b.length, START_LENGTH);
  return length >= 3 && leven(a.slice(0, length), b.slice(0, length)) <= (length > 5 ? 1 : 0);
}

function listDomainKeys({ name, page }: NameOnPage): string[] {
  return page.domainNames
    .filter(
      ({ firstLine }) =>
        firstLine.segment !== name.firstLine.segment || firstLine.start >= name.lastLine.end,
    )
    .map(({ key }) => key);
}

export function resemblesDomain(subject: NameOnPage): boolean {
  const { key, foldedText } = subject.name;
  const getInitials = () => foldedText.replace(/\b(?:of|and)\b|\B\w|\W/g, '');
  return listDomainKeys(subject).some(
    (domain) =>
      sharesStart(domain, key) ||
      (key.length > MIN_MATCH_LENGTH && domain.includes(key)) ||
      (domain.length > 2 && domain === getInitials()),
  );
}

/** Whether a web address or a greeting shows that the name goes on. */
function isIncomplete(subject: NameOnPage): boolean {
  const { name, page } = subject;
  const { below } = name.lastLine.segment;
  const nextKey = below && page.plainNameBySegment.get(below)?.key;
  if (!nextKey) return false;
  const longerKey = name.key + nextKey.slice(0, MIN_MATCH_LENGTH);
  return (
    listDomainKeys(subject).some((key) => key.includes(longerKey)) ||
    countMentions(subject, longerKey) > 0
  );
}

/** OCR often loses the ornate first letter of a logo, which a line in plain type then supplies. */
function lacksFirstLetters(subject: NameOnPage): boolean {
  const { key, text } = subject.name;
  const otherKeys = [
    ...listDomainKeys(subject),
    ...subject.page.mentions.map((mention) => mention.key),
  ];
  const maxLostCount = /^[a-z]/.test(text) ? 3 : 1;
  return otherKeys.some((other) => other.indexOf(key) > 0 && other.indexOf(key) <= maxLostCount);
}

/** Whether another line consists of the name and a postal code. */
function isTown(subject: NameOnPage): boolean {
  const { key } = subject.name;
  return findMentions(subject, key).some(
    (mention) =>
      /^(?:[a-z]{2}\d{5,9}|\d{4,5})$/.test(mention.key.replace(key, '')) && mention.isAddress,
  );
}

/** `Oak Cafe - Fairview`, where the address shows that the rest of the line is the branch. */
function isFollowedByPlace(subject: NameOnPage): boolean {
  const { segment, end } = subject.name.lastLine;
  const textAfter = segment.row.foldedText.slice(end, segment.end);
  return /^(?:,|\s[-@|])\s/.test(textAfter) && isMentionedInAddress(subject, textAfter);
}

export function isMisspellingOf(key: string, rightKey: string): boolean {
  if (key.includes(rightKey) || rightKey.startsWith(key)) return false;
  return (
    Math.abs(key.length - rightKey.length) <= 3 && leven(key, rightKey) <= rightKey.length * 0.4
  );
}

function isAbove(upper: Name, lower: Name): boolean {
  return upper.lastLine.segment.row.index < lower.firstLine.segment.row.index;
}

/** Whether the name repeats, in plain type, a logo that OCR read partly or wrongly. */
function restatesLogo({ name, page }: NameOnPage): boolean {
  return (
    name.lines.length === 1 &&
    page.leadingNames
      .slice(0, LOGO_LINE_COUNT)
      .filter((logo) => isAbove(logo, name) && logo.key !== name.key && !hasLegalSuffix(logo))
      .filter(
        (logo) =>
          logo.firstLine.segment.height > MIN_LOGO_HEIGHT_RATIO * name.firstLine.segment.height,
      )
      .some((logo) => name.key.indexOf(logo.key) > 0 || isMisspellingOf(logo.key, name.key))
  );
}

/** Whether a line of the heading continues the name, with a word such as "Pizza" or up to "Ltd". */
function abbreviatesHeading({ name, page }: NameOnPage): boolean {
  return page.leadingNames.some((heading) => {
    const addedLength = heading.key.length - name.key.length;
    if (addedLength === 0 || !heading.key.startsWith(name.key)) return false;
    const addsLegalSuffix = hasLegalSuffix(heading) && !hasLegalSuffix(name);
    return addsLegalSuffix || addedLength <= getGenericLength(heading.firstLine);
  });
}

/** What the rest of the receipt says about a name. */
export const findMentionEvidence = defineFeatures<NameOnPage>('store', {
  afterIntro: [4, ({ name }) => followsIntro(name.firstLine)],
  beforeOutro: [3.5, ({ name }) => precedesOutro(name.lastLine)],
  town: [-3.2, isTown],
  restatesLogo: [1.5, restatesLogo],
  abbreviatesHeading: [-1.2, abbreviatesHeading],
  resemblesIntroduced: [
    1,
    ({ name, page }) =>
      !followsIntro(name.firstLine) &&
      page.introducedKeys.some((key) => sharesStart(key, name.key)),
  ],
  afterSellerLabel: [3, ({ name }) => followsPartyLabel(name.firstLine.segment, 'seller')],
  invoiceSeller: [
    3,
    ({ name, page }) => page.isInvoiceWide && followsPartyLabel(name.firstLine.segment, 'seller'),
  ],
  customer: [-6, ({ name }) => isInCustomerBlock(name.firstLine.segment)],
  equalsCustomer: [-3, ({ name, page }) => page.customerKeys.includes(name.key)],
  repeated: [1.2, (subject) => countMentions(subject, subject.name.key) > 0],
  startRepeated: [
    0.7,
    (subject) => Math.min(2, countMentions(subject, subject.name.key.slice(0, 6))),
  ],
  partOfAddress: [
    -1,
    (subject) =>
      findMentions(subject, subject.name.key).length > countMentions(subject, subject.name.key),
  ],
  endsWithPlace: [
    -2.5,
    (subject) =>
      subject.name.lines.length > 1 &&
      countMentions(subject, subject.name.key) === 0 &&
      isMentionedInAddress(subject, subject.name.lastLine.text),
  ],
  beforePlace: [2.5, isFollowedByPlace],
  lacksFirstLetters: [-1.5, lacksFirstLetters],
  incomplete: [-2, isIncomplete],
  equalsDomain: [1.5, (subject) => listDomainKeys(subject).includes(subject.name.key)],
  resemblesDomain: [2.5, resemblesDomain],
  invoiceDomain: [1.5, (subject) => subject.page.isInvoiceWide && resemblesDomain(subject)],
  containsDomain: [
    1,
    (subject) =>
      !resemblesDomain(subject) &&
      listDomainKeys(subject).some(
        (key) => key.length > MIN_MATCH_LENGTH && subject.name.key.includes(key),
      ),
  ],
});

/** For a name that is taken from a web address, as when the logo was not recognised. */
export const findDomainEvidence = defineFeatures<NameOnPage>('domain', {
  found: [0.5, () => true],
  correctsHeading: [
    1.5,
    ({ name, page }) =>
      page.leadingSegments.some(({ foldedText }) =>
        isMisspellingOf(createTextKey(foldedText), name.key),
      ),
  ],
  brand: [1.5, ({ name }) => isBrandKey(name.key)],
  email: [-1, ({ name }) => name.firstLine.segment.foldedText.includes('@')],
  mentioned: [1.5, (subject) => countMentions(subject, subject.name.key) > 0],
  thirdParty: [-3, ({ name }) => hasConcept(name.firstLine.segment.keywords, 'thirdParty')],
  survey: [-2, ({ name }) => /survey|feedback|listens|^tell|voice|reward|opinion/.test(name.key)],
});
