import { foldCharacters } from '../layout/normalize-text';
import { LANGUAGES } from '../words/languages';
import { splitList } from '../words/word-list';

const MIN_ABBREVIATION_LENGTH = 3;

function buildMonthIndex(): Map<string, number> {
  const index = new Map<string, number>();
  const months = LANGUAGES.flatMap((language) =>
    splitList(language.months).flatMap((spellings, monthIndex) =>
      spellings.split(' ').map((name) => ({ name: foldCharacters(name), month: monthIndex + 1 })),
    ),
  );
  for (const { name, month } of months) {
    for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length += 1) {
      if (!index.has(name.slice(0, length))) index.set(name.slice(0, length), month);
    }
  }
  return index;
}

let monthByName: Map<string, number> | undefined;

/** The month, counted from 1, that `foldedWord` names or abbreviates in any language. */
export function findMonth(foldedWord: string): number | undefined {
  monthByName ??= buildMonthIndex();
  const repairedWord = foldedWord
    .replaceAll('0', 'o')
    .replaceAll('1', 'l')
    .replace(/^[hn](?=a)/, 'm');
  return monthByName.get(repairedWord);
}
