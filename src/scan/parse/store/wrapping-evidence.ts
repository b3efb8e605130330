import { createTextKey } from '../layout/normalize-text';
import { defineFeatures } from '../scoring/evidence';
import { findKeyword, hasConcept } from '../tokens/keywords';
import type { NameLine } from './extract-name';
import { createName, type Name } from './list-names';
import {
  endsWithLegalSuffix,
  hasLegalSuffix,
  isGenericLine,
  isGenericWord,
} from './wording-evidence';

/** A line such as "Pizza - Pasta - Subs". */
function isListOfGoods({ keywords }: NameLine): boolean {
  return keywords.length > 2 && hasConcept(keywords.slice(-1), 'descriptor');
}

function hasUnevenLines({ lines }: Name): boolean {
  const heights = lines.map(({ segment }) => segment.height);
  return Math.max(...heights) > 1.35 * Math.min(...heights);
}

/** A logo, and the same name again in type below it. */
function repeatsItself({ lines }: Name): boolean {
  const keys = lines.map(({ text }) => createTextKey(text));
  return keys.some((key, index) =>
    keys
      .slice(index + 1)
      .some((later) => later.includes(key.slice(0, 5)) || later.includes(key.slice(-5))),
  );
}

function hasConnector({ lines }: Name): boolean {
  return /(?:&|\band|\bof|\bthe|\bde|\bla)\n|\n(?:&|and\b|of\b|\([\w ]+\) \w)|\([^)]*\n[^(]*\)/i.test(
    lines.map(({ text }) => text).join('\n'),
  );
}

/** `OAK TIMBER` above `SUPPLIES LTD`: a line break before the last word of a legal name. */
function endsWithOneWordAndSuffix(name: Name): boolean {
  const { segment, start, keywords } = name.lastLine;
  const suffix = findKeyword(keywords, 'legalSuffix');
  if (name.lines.length !== 2 || !suffix || hasUnevenLines(name)) return false;
  return /^[a-z]+\W*$/.test(segment.row.foldedText.slice(start, suffix.start));
}

/** What says that several lines are one name, or that they are not. */
export const findWrappingEvidence = defineFeatures<Name>('store', {
  wrappedBoilerplate: [
    -2,
    ({ lines }) =>
      lines.length > 1 &&
      lines.some((line) =>
        hasConcept(line.keywords, 'title', 'metadata', 'greeting', 'deadline', 'slogan'),
      ),
  ],
  wrappedFragment: [
    -1.5,
    ({ lines }) => lines.length > 1 && lines.some(({ text }) => /^[a-z]|^.{0,2}$/.test(text)),
  ],
  wrappedBeforeOwnName: [
    -0.8,
    ({ lines, lastLine }) =>
      lines.length > 1 && lastLine.text.includes(' ') && !isGenericLine(lastLine),
  ],
  wrapped: [-1, ({ lines }) => lines.length - 1],
  wrappedUnevenly: [-1, hasUnevenLines],
  wrappedRepeat: [-3, repeatsItself],
  wrappedAtConnector: [2, hasConnector],
  wrappedGenericEnd: [
    1.5,
    ({ lines, lastLine }) =>
      lines.length > 1 && isGenericLine(lastLine) && !isListOfGoods(lastLine),
  ],
  wrappedGenericStart: [
    1,
    ({ lines, firstLine }) => lines.length > 1 && isGenericWord(createName(firstLine)),
  ],
  wrappedSingleWords: [
    1,
    ({ lines }) => lines.length > 1 && lines.every(({ text }) => text.length <= 10),
  ],
  wrappedAfterSuffix: [
    -3,
    ({ lines, lastLine }) =>
      lines.slice(0, -1).some(endsWithLegalSuffix) &&
      !(endsWithLegalSuffix(lastLine) && isGenericLine(lastLine)),
  ],
  wrappedBeforeLastWord: [1.6, endsWithOneWordAndSuffix],
  wrappedBeforeFullName: [
    -3,
    (name) =>
      name.lines.length > 1 &&
      hasLegalSuffix(name) &&
      name.lastLine.text.length > 20 &&
      !hasConnector(name),
  ],
});
