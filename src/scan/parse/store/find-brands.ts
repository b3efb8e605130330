import { foldCharacters } from '../layout/normalize-text';
import { hasConcept } from '../tokens/keywords';
import { findBrandSpan, getBrandName, isBrandKey } from './brand-list';
import { createNameLine } from './extract-name';
import { isAddressLine, isRegistrationLine } from './line-kinds';
import { createName, getBoilerplateShare, isPricedRow, type Name } from './list-names';
import { isCity } from './cities';
import type { PageSummary } from './page-summary';
import { listNeighbors } from './segments';
import { hasLegalSuffix, isGenericWord } from './wording-evidence';

/** Among thousands of brands, a shorter name is often an ordinary word or OCR noise. */
const MIN_KEY_LENGTHS = { atLineStart: 3, insideLine: 6, distinctive: 7 };
const MAX_BOILERPLATE_SHARE = 0.85;

/** Whether `name` is listed, and is more than a word that any receipt prints, such as TOTAL. */
export function isBrand(name: Name): boolean {
  return (
    isBrandKey(name.key) &&
    getBoilerplateShare(name) < MAX_BOILERPLATE_SHARE &&
    !isGenericWord(name) &&
    !isCity(name.key)
  );
}

export function isDistinctive(brand: Name): boolean {
  return brand.key.length >= MIN_KEY_LENGTHS.distinctive;
}

/** Whether `name` reads as a business and has its company or tax number after it. */
function isRegisteredBusiness(name: Name): boolean {
  const { segment } = name.lastLine;
  return (
    (hasLegalSuffix(name) || hasConcept(name.keywords, 'businessType')) &&
    [segment, ...listNeighbors(segment, 'below', 2)].some(isRegistrationLine)
  );
}

function isSentence({ keywords, text }: Name): boolean {
  return hasConcept(keywords, 'slogan', 'greeting') || / [a-z]+ [a-z]+ /.test(text);
}

/** In an address, or in a heading such as "Golden Dragon Express", a later word is no brand. */
function allowsInnerBrand(name: Name, page: PageSummary): boolean {
  const { segment } = name.firstLine;
  const isHeading = page.leadingSegments.includes(segment) && segment.cells.length === 1;
  if (isAddressLine(name) || hasConcept(name.keywords, 'thirdParty')) return false;
  return !isHeading || isSentence(name);
}

function extractBrand(name: Name, page: PageSummary): Name | null {
  if (isBrand(name)) return name;
  const { segment, start, end } = name.firstLine;
  const span = findBrandSpan(segment.row.foldedText.slice(start, end));
  if (!span || (span.start > 0 && !allowsInnerBrand(name, page))) return null;
  const line = createNameLine(segment, { start: start + span.start, end: start + span.end }, true);
  if (!line) return null;
  const brand = createName(line);
  const minLength = span.start === 0 ? MIN_KEY_LENGTHS.atLineStart : MIN_KEY_LENGTHS.insideLine;
  return brand.key.length >= minLength && isBrand(brand) ? brand : null;
}

/** The brands in `lineNames`, without the branch or sentence around them. Items are left out. */
function extractBrands(lineNames: Name[], page: PageSummary): Name[] {
  const brands = lineNames
    .filter(
      ({ firstLine: { segment } }) => !isPricedRow(segment.row) && !page.isInItemList(segment),
    )
    .flatMap((name) => extractBrand(name, page) ?? []);
  const isRepeated = (brand: Name) =>
    brands.some((other) => other !== brand && other.key === brand.key);
  // A short first word that matches once, as in "Moss Design", matches by chance.
  return brands.filter(
    (brand) =>
      !brand.firstLine.isShortened ||
      (isDistinctive(brand) && !page.isInvoiceWide) ||
      isRepeated(brand),
  );
}

/** The brands within `lineNames`, and those of `candidates` that are brands. */
export function findBrands(lineNames: Name[], candidates: Name[], page: PageSummary): Name[] {
  // A registered business is named well enough, and a brand may be its landlord or its goods.
  if (page.leadingNames.some(isRegisteredBusiness)) return [];
  return [...extractBrands(lineNames, page), ...candidates.filter(isBrand)];
}

/** Repairs a brand that OCR split into more words than it has: `Wa lmar t`. */
export function joinSplitBrand(name: Name): Name {
  const text = getBrandName(name.key);
  if (!text || text.split(/[ -]/).length >= name.text.split(' ').length) return name;
  return { ...name, text, foldedText: foldCharacters(text) };
}
