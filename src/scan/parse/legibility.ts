import type { PageText } from '../../model/recognized-text';
import { buildLedger, getAmounts } from './amounts/ledger';
import { TOTAL_ROLES } from './amounts/roles';
import { buildRows } from './layout/build-rows';
import { findKeywords } from './tokens/keywords';
import { tokenizeRows } from './tokens/tokenize-rows';

interface Legibility {
  hasLabelledTotal: boolean;
  /** The known words on the page. Text that is read in the wrong script has few. */
  keywordCount: number;
}

/** Only labels matter here, and a two-decimal currency accepts whole amounts too. */
const ANY_CURRENCY = 'USD';

/** How much sense the parser can make of `page`, for choosing between two readings of one image. */
export function assessLegibility(page: PageText): Legibility {
  const rows = tokenizeRows(findKeywords(buildRows([page])), ANY_CURRENCY);
  const totals = getAmounts(buildLedger(rows, ANY_CURRENCY), ...TOTAL_ROLES);
  const keywords = rows.flatMap((row) => row.keywords).filter((word) => !word.isApproximate);
  return { hasLabelledTotal: totals.length > 0, keywordCount: keywords.length };
}
