import { createTextKey } from '../layout/normalize-text';
import type { Span } from '../layout/row';
import brandList from './brand-names.json';

/** OCR splits words, so this is more than the words of a long name. */
const MAX_WORD_COUNT = 6;

let brandNameByKey: Map<string, string> | undefined;

/** The index is built on first use, so that it adds nothing to the app's start-up. */
export function getBrandName(key: string): string | undefined {
  brandNameByKey ??= new Map(brandList.names.map((name) => [createTextKey(name), name]));
  return brandNameByKey.get(key);
}

export function isBrandKey(key: string): boolean {
  return getBrandName(key) !== undefined;
}

/** The longest run of whole words in `foldedText` that is the name of a brand. */
export function findBrandSpan(foldedText: string): Span | undefined {
  const words = [...foldedText.matchAll(/[a-z\d]+/g)];
  const spans: Span[] = [];
  for (const [wordIndex, { index: start }] of words.entries()) {
    let key = '';
    for (const { 0: word, index } of words.slice(wordIndex, wordIndex + MAX_WORD_COUNT)) {
      key += word;
      if (isBrandKey(key)) spans.push({ start, end: index + word.length });
    }
  }
  const getLength = ({ start, end }: Span) => end - start;
  return spans.sort((a, b) => getLength(b) - getLength(a))[0];
}
