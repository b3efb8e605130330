import type { FieldReading } from '../../../model/reading';
import { createSourceLine } from '../layout/row';
import { createFieldReading, type Thresholds } from '../scoring/rank-proposals';
import { findCurrencyMarks, type CurrencyMark } from '../tokens/currency-marks';
import { hasConcept, type KeywordRow } from '../tokens/keywords';
import { COUNTRY_CLUES } from '../words/currencies';

interface Vote {
  mark: CurrencyMark;
  row: KeywordRow;
  weight: number;
}

const THRESHOLDS: Thresholds = { fill: 0, trust: 0.7 };
const VOTE_WEIGHTS = {
  firstTotal: 4,
  besideAmount: 1,
  heading: 1,
  equivalent: 0.2,
  straySign: 0.2,
};
/** OCR makes signs out of specks, so a foreign currency needs more than a stray one. */
const MIN_WEIGHT = 1;
/** The confidence in the likeliest currency for a sign that the default currency does not use. */
const GUESS_CONFIDENCE = 0.6;

function collectVotes(rows: KeywordRow[]): Vote[] {
  const firstTotalRow = rows.find(
    (row) => hasConcept(row.keywords, 'total', 'finalTotal', 'due') && /\d/.test(row.text),
  );
  const getWeight = (mark: CurrencyMark, row: KeywordRow, markIndex: number) => {
    if (hasConcept(row.keywords, 'unrelated')) return VOTE_WEIGHTS.equivalent;
    if (row === firstTotalRow && markIndex === 0) return VOTE_WEIGHTS.firstTotal;
    if (mark.isBesideAmount) return VOTE_WEIGHTS.besideAmount;
    const isHeading =
      mark.end - mark.start > 1 ||
      hasConcept(row.keywords, 'currency', 'amount', 'total', 'itemColumn');
    return isHeading ? VOTE_WEIGHTS.heading : VOTE_WEIGHTS.straySign;
  };
  return rows.flatMap((row) =>
    findCurrencyMarks(row).map((mark, index) => ({
      mark,
      row,
      weight: getWeight(mark, row, index),
    })),
  );
}

function findCluedCurrencies(rows: KeywordRow[]): string[] {
  const text = rows.map(({ foldedText }) => foldedText).join('\n');
  return Object.entries(COUNTRY_CLUES).flatMap(([code, clue]) => (clue.test(text) ? [code] : []));
}

/**
 * The printed currency, by a vote of all signs and codes. A sign that several currencies share
 * means one whose code is printed, else the default currency, else the likeliest.
 */
export function readCurrency(
  rows: KeywordRow[],
  defaultCurrency: string,
): FieldReading<string> | null {
  const votes = collectVotes(rows);
  const namedCurrencies = votes.flatMap(({ mark }) =>
    mark.currencies.length === 1 ? mark.currencies : [],
  );
  const knownCurrencies = [...new Set([...namedCurrencies, defaultCurrency])];
  const preferredCurrencies = [...knownCurrencies, ...findCluedCurrencies(rows)];
  const tallies = new Map<string, { weight: number; row: KeywordRow }>();
  for (const { mark, row, weight } of votes.sort((a, b) => b.weight - a.weight)) {
    const preferred = preferredCurrencies.find((code) => mark.currencies.includes(code));
    const currency = preferred ?? mark.currencies[0] ?? defaultCurrency;
    const tally = tallies.get(currency) ?? { weight: 0, row };
    tallies.set(currency, { ...tally, weight: tally.weight + weight });
  }
  const weightSum = votes.reduce((sum, { weight }) => sum + weight, 0);
  const candidates = [...tallies]
    .filter(([, { weight }]) => weight >= MIN_WEIGHT)
    .sort(([, a], [, b]) => b.weight - a.weight)
    .map(([value, { weight, row }]) => {
      const isGuess = !knownCurrencies.includes(value) && value !== 'GBP';
      const probability = (weight / weightSum) * (isGuess ? GUESS_CONFIDENCE : 1);
      return { value, source: createSourceLine(row), probability };
    });
  return createFieldReading(candidates, THRESHOLDS);
}
