import { selectStrongest, type Evidence } from '../scoring/evidence';
import type { LabelledAmount } from './label-amounts';
import { type Ledger } from './ledger';
import {
  CANDIDATE_ROLES,
  findArithmeticEvidence,
  findPrintEvidence,
  summarizeLedger,
} from './total-evidence';

export interface TotalOption {
  /** The printing of the value that has the clearest label. */
  amount: LabelledAmount;
  evidence: Evidence[];
}

const SHORTLIST_LENGTH = 16;
const MAX_OPTION_COUNT = 8;
function findClearestAmount(amounts: LabelledAmount[]): LabelledAmount {
  const getRank = ({ role }: LabelledAmount) =>
    CANDIDATE_ROLES.includes(role) ? CANDIDATE_ROLES.indexOf(role) : Infinity;
  return amounts.reduce((best, amount) => (getRank(amount) < getRank(best) ? amount : best));
}

/** The printed values that are most likely the total, before the tax is considered. */
export function proposeTotals(ledger: Ledger): TotalOption[] {
  const summary = summarizeLedger(ledger);
  const values = [...ledger.amountsByValue].map(([value, amounts]) => {
    const subject = { ...summary, value, amounts };
    return { subject, evidence: findPrintEvidence(subject) };
  });
  const options = selectStrongest(values, SHORTLIST_LENGTH).map(({ subject, evidence }) => ({
    amount: findClearestAmount(subject.amounts),
    evidence: [...evidence, ...findArithmeticEvidence(subject)],
  }));
  return selectStrongest(options, MAX_OPTION_COUNT);
}
