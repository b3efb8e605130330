import type { PageText } from '../../model/recognized-text';
import { buildLedger } from './amounts/ledger';
import { proposeAmountPairs } from './amounts/reconcile';
import { readCurrency } from './fields/currency';
import { proposeDates } from './fields/date';
import { proposeStores } from './fields/store';
import { buildRows } from './layout/build-rows';
import type { ParseContext } from './parse-context';
import { findKeywords } from './tokens/keywords';
import { tokenizeRows } from './tokens/tokenize-rows';

/** Runs every stage that does not depend on the fitted weights: rows, tokens and candidates. */
export function proposeFields(pages: PageText[], context: ParseContext) {
  const keywordRows = findKeywords(buildRows(pages));
  // The currency comes first, because its decimals decide what `1,280` means.
  const currency = readCurrency(keywordRows, context.defaultCurrency);
  const amountCurrency = currency?.value ?? context.defaultCurrency;
  const rows = tokenizeRows(keywordRows, amountCurrency);
  const ledger = buildLedger(rows, amountCurrency);
  return {
    rows,
    ledger,
    currency,
    amountCurrency,
    stores: proposeStores(rows),
    dates: proposeDates(rows, context),
    amountPairs: proposeAmountPairs(ledger),
  };
}
