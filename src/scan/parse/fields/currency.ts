import type { FieldReading } from '../../../model/reading';
import { createSourceLine } from '../layout/row';
import { createFieldReading, type Thresholds } from '../scoring/rank-proposals';
import { findCurrencyMarks, type CurrencyMark } from '../tokens/currency-marks';
import { hasConcept, type KeywordRow } from '../tokens/keywords';
import { COUNTRY_CLUES } from '../words/currencies';

interface Vote {
  currencies: string[];
  row: KeywordRow;
  weight: number;
}

const THRESHOLDS: Thresholds = { fill: 0, trust: 0.7 };
const FIRST_TOTAL_WEIGHT = 6;
/** OCR makes signs out of specks, so among many prices one sign is not enough. */
const MIN_WEIGHT = 1.5;
const MIN_WEIGHT_PER_PRICE = 0.25;
/** The confidence in a currency that only a shared sign names. It is below `THRESHOLDS.trust`. */
const GUESS_CONFIDENCE = 0.6;

function hasMoneyLabel({ keywords }: KeywordRow): boolean {
  return hasConcept(keywords, 'total', 'finalTotal', 'due', 'amount', 'currency', 'paid', 'card');
}

function weighMark(mark: CurrencyMark, row: KeywordRow): number {
  const { keywords, foldedText } = row;
  const isCode = mark.end - mark.start >= 3;
  if (hasConcept(keywords, 'unrelated')) return 0.2;
  if (isCode || hasMoneyLabel(row)) return 2;
  if (mark.neighbor === 'price') return 1;
  if (mark.neighbor === 'number') return 0.4;
  const isColumnHeading = foldedText.length === 1 || hasConcept(keywords, 'itemColumn', 'net');
  return isColumnHeading && mark.currencies[0] !== 'USD' ? MIN_WEIGHT : 0;
}

function collectVotes(rows: KeywordRow[]): Vote[] {
  const firstTotalRow = rows.find(
    (row) => hasConcept(row.keywords, 'total', 'finalTotal', 'due') && /\d/.test(row.text),
  );
  return rows.flatMap((row) =>
    findCurrencyMarks(row).map((mark, index) => {
      const isOnTotal = row === firstTotalRow && index === 0 && mark.neighbor !== 'none';
      return {
        currencies: mark.currencies,
        row,
        weight: isOnTotal ? FIRST_TOTAL_WEIGHT : weighMark(mark, row),
      };
    }),
  );
}

/** Adds up the votes for each currency, heaviest first. A shared sign goes by `preferences`. */
function tallyVotes(votes: Vote[], preferences: string[]) {
  const tallies = new Map<string, { currency: string; weight: number; row: KeywordRow }>();
  for (const { currencies, row, weight } of [...votes].sort((a, b) => b.weight - a.weight)) {
    const currency =
      [...preferences, ...currencies].find((code) => currencies.includes(code)) ?? '';
    const tally = tallies.get(currency) ?? { currency, weight: 0, row };
    tallies.set(currency, { ...tally, weight: tally.weight + weight });
  }
  return [...tallies.values()].sort((a, b) => b.weight - a.weight);
}

/** In the order of their first clues, so a seller's address precedes the customer's. */
function findCluedCurrencies(rows: KeywordRow[]): string[] {
  const text = rows.map(({ foldedText }) => foldedText).join('\n');
  return Object.entries(COUNTRY_CLUES)
    .map(([code, clue]) => ({ code, offset: text.search(clue) }))
    .filter(({ offset }) => offset >= 0)
    .sort((a, b) => a.offset - b.offset)
    .map(({ code }) => code);
}

/** The first clued currency with the default currency's sign, unless it is the default. */
function findForeignCurrency(
  votes: Vote[],
  cluedCurrencies: string[],
  defaultCurrency: string,
): string | undefined {
  const currency = cluedCurrencies.find((code) =>
    votes.some(
      ({ currencies }) => currencies.includes(code) && currencies.includes(defaultCurrency),
    ),
  );
  return currency === defaultCurrency ? undefined : currency;
}

/**
 * The printed currency, by a vote of all signs and codes. A sign that several currencies share
 * means one whose code is printed, else the default currency, else the likeliest. The default
 * currency is doubtful on a receipt from another country with the same sign.
 */
export function readCurrency(
  rows: KeywordRow[],
  defaultCurrency: string,
): FieldReading<string> | null {
  const votes = collectVotes(rows).filter(({ weight }) => weight > 0);
  if (votes.length === 0) return null;
  const priceCount = rows.filter(({ foldedText }) => /\d[.,]\d\d/.test(foldedText)).length;
  const minWeight = Math.min(MIN_WEIGHT, priceCount * MIN_WEIGHT_PER_PRICE);
  const namedCurrencies = tallyVotes(
    votes.filter(({ currencies }) => currencies.length === 1),
    [],
  )
    .filter(({ weight }) => weight >= minWeight)
    .map(({ currency }) => currency);
  const cluedCurrencies = findCluedCurrencies(rows);
  // A receipt from the user's own country may name another dollar for an equivalent.
  const isDomestic =
    cluedCurrencies[0] === defaultCurrency &&
    !votes.some(({ currencies, row }) => currencies.length === 1 && hasMoneyLabel(row));
  const knownCurrencies = isDomestic
    ? [defaultCurrency, ...namedCurrencies]
    : [...namedCurrencies, defaultCurrency];
  const weightSum = votes.reduce((sum, { weight }) => sum + weight, 0);
  const foreignCurrency = namedCurrencies.includes(defaultCurrency)
    ? undefined
    : findForeignCurrency(votes, cluedCurrencies, defaultCurrency);
  const candidates = tallyVotes(votes, [...knownCurrencies, ...cluedCurrencies])
    .filter(({ weight }) => weight >= minWeight)
    .flatMap(({ currency, weight, row }) => {
      const createCandidate = (value: string, confidence: number) => ({
        value,
        source: createSourceLine(row),
        probability: (weight / weightSum) * confidence,
      });
      if (currency === defaultCurrency && foreignCurrency) {
        return [
          createCandidate(currency, GUESS_CONFIDENCE),
          createCandidate(foreignCurrency, 1 - GUESS_CONFIDENCE),
        ];
      }
      // Outside the few places with their own pound, `£` has one meaning.
      const isGuess = !knownCurrencies.includes(currency) && currency !== 'GBP';
      return [createCandidate(currency, isGuess ? GUESS_CONFIDENCE : 1)];
    });
  return createFieldReading(candidates, THRESHOLDS);
}
