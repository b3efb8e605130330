import type { PageText } from '../../model/recognized-text';
import { buildLedger } from './amounts/ledger';
import { proposeAmountPairs } from './amounts/reconcile';
import { readCurrency } from './fields/currency';
import { proposeDates } from './fields/date';
import { proposeStores } from './fields/store';
import { buildRows } from './layout/build-rows';
import { isAmountOnly } from './layout/group-rows';
import type { Row } from './layout/row';
import type { ParseContext } from './parse-context';
import { scoreEvidence } from './scoring/evidence';
import { findKeywords, hasConcept } from './tokens/keywords';
import { tokenizeRows, type TokenRow } from './tokens/tokenize-rows';

/** In line heights. Curled paper can put the amount column nearer to the next row than to its own. */
const ALTERNATIVE_AMOUNT_OFFSETS = [-0.6, 0.6];
/** In log odds: a labelled total that the receipt's arithmetic confirms. */
const CONFIRMED_SCORE = 16;
const MIN_SCORE_GAIN = 4;

function readLayout(printedRows: Row[], { defaultCurrency }: ParseContext) {
  const keywordRows = findKeywords(printedRows);
  // The currency comes first, because its decimals decide what `1,280` means.
  const currency = readCurrency(keywordRows, defaultCurrency);
  const amountCurrency = currency?.value ?? defaultCurrency;
  const rows = tokenizeRows(keywordRows, amountCurrency);
  const ledger = buildLedger(rows, amountCurrency);
  const amountPairs = proposeAmountPairs(ledger);
  const score = Math.max(...amountPairs.map(({ evidence }) => scoreEvidence(evidence, {})));
  return { rows, ledger, currency, amountCurrency, amountPairs, score };
}

/** A column that is one row off leaves an amount or a label alone at its end. */
function hasUnpairedRow(rows: TokenRow[]): boolean {
  return rows.some(({ text, keywords, amounts }) =>
    amounts.length > 0
      ? isAmountOnly(text)
      : keywords.length === 1 && hasConcept(keywords, 'total', 'subtotal', 'due', 'change'),
  );
}

/** The rows as they stand, unless they only add up with the amount column moved by a row. */
function chooseLayout(pages: PageText[], context: ParseContext) {
  const layout = readLayout(buildRows(pages), context);
  if (layout.score >= CONFIRMED_SCORE || !hasUnpairedRow(layout.rows)) return layout;
  return ALTERNATIVE_AMOUNT_OFFSETS.map((offset) => buildRows(pages, offset))
    .filter((rows) => rows.some(({ text }, index) => text !== layout.rows[index]?.text))
    .map((rows) => readLayout(rows, context))
    .filter(({ score }) => score >= layout.score + MIN_SCORE_GAIN)
    .reduce((best, other) => (other.score > best.score ? other : best), layout);
}

/** Runs every stage that does not depend on the fitted weights: rows, tokens and candidates. */
export function proposeFields(pages: PageText[], context: ParseContext) {
  const layout = chooseLayout(pages, context);
  return {
    ...layout,
    stores: proposeStores(layout.rows),
    dates: proposeDates(layout.rows, context),
  };
}
