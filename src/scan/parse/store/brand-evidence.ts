import { defineFeatures } from '../scoring/evidence';
import { hasConcept } from '../tokens/keywords';
import { isDistinctive } from './find-brands';
import type { Name } from './list-names';
import { isMisspellingOf } from './mention-evidence';

interface NameAmongBrands {
  name: Name;
  /** The brands that are printed on the page. */
  brands: Name[];
}

/** The brand that `name` is or starts with. */
function findLeadingBrand({ name, brands }: NameAmongBrands): Name | undefined {
  if (brands.includes(name)) return name;
  if (hasConcept(name.keywords, 'slogan', 'greeting', 'metadata')) return undefined;
  const { segment, start, end } = name.firstLine;
  return brands.find(
    ({ firstLine }) =>
      firstLine.segment === segment && firstLine.start === start && firstLine.end <= end,
  );
}

function startsWithDistinctiveBrand(subject: NameAmongBrands): boolean {
  const brand = findLeadingBrand(subject);
  return brand !== undefined && isDistinctive(brand);
}

/** A logo that OCR misread, on a page that also prints the brand in plain type. */
function isMisspelledBrand({ name, brands }: NameAmongBrands): boolean {
  return (
    !brands.some(({ key }) => name.key.includes(key)) &&
    brands.some(({ key }) => isMisspellingOf(name.key, key))
  );
}

function followsWord({ firstLine: { segment, start, isShortened } }: Name): boolean {
  return isShortened && /[a-z]{2}[^\t]*$/.test(segment.row.foldedText.slice(segment.start, start));
}

function precedesWord({ lastLine: { segment, end, isShortened } }: Name): boolean {
  return isShortened && /^ (?:[a-z&]|\d\d?$)/.test(segment.row.foldedText.slice(end, segment.end));
}

/** What the list of brands says about a name. */
export const findBrandEvidence = defineFeatures<NameAmongBrands>('brand', {
  leading: [1, (subject) => findLeadingBrand(subject) !== undefined],
  distinctive: [1.5, startsWithDistinctiveBrand],
  whole: [
    1.2,
    ({ name, brands }) => brands.includes(name) && name.text.length > 2 && !precedesWord(name),
  ],
  wrapped: [1.5, ({ name, brands }) => name.lines.length > 1 && brands.includes(name)],
  misspelled: [-3, isMisspelledBrand],
  inSentence: [-2, ({ name, brands }) => followsWord(name) && brands.includes(name)],
});
