import type { Candidate, FieldReading } from '../../../model/reading';
import type { TaxOption } from '../amounts/propose-taxes';
import type { TotalOption } from '../amounts/propose-totals';
import type { AmountPair } from '../amounts/reconcile';
import { createSourceLine } from '../layout/row';
import { createFieldReading, rankProposals, type Thresholds } from '../scoring/rank-proposals';

const TOTAL_THRESHOLDS: Thresholds = { fill: 0, trust: 0.9 };
const TAX_THRESHOLDS: Thresholds = { fill: 0.3, trust: 0.9 };

function createTotalCandidate({ amount }: TotalOption): Candidate<number> {
  return { value: amount.value, source: createSourceLine(amount.row) };
}

/** The source of a sum shows all of its parts. */
function createTaxCandidate({ value, sources }: TaxOption): Candidate<number> {
  const rows = [...new Set(sources.map(({ row }) => row))];
  const pageIndex = rows[0]?.pageIndex ?? 0;
  const cells = rows.filter((row) => row.pageIndex === pageIndex).flatMap((row) => row.cells);
  const text = rows.map((row) => row.text).join(' + ');
  return { value, source: createSourceLine({ pageIndex, text, cells }) };
}

export function chooseTotal(pairs: AmountPair[]): FieldReading<number> | null {
  const proposals = pairs.map(({ total, evidence }) => ({
    candidate: total && createTotalCandidate(total),
    evidence,
  }));
  const reading = createFieldReading(rankProposals(proposals), TOTAL_THRESHOLDS);
  if (!reading) return null;
  const isUnlabelled = pairs.some(
    ({ total }) => total?.amount.value === reading.value && total.amount.role === 'unlabelled',
  );
  return { ...reading, isDoubtful: reading.isDoubtful || isUnlabelled };
}

export function chooseTax(pairs: AmountPair[], total = 0): FieldReading<number> | null {
  const proposals = pairs.map(({ tax, evidence }) => ({
    candidate: tax && createTaxCandidate(tax),
    evidence,
  }));
  const candidates = rankProposals(proposals).filter(({ value }) => value === 0 || value < total);
  const reading = createFieldReading(candidates, TAX_THRESHOLDS);
  if (!reading) return null;
  const isUnlabelled = pairs.some(
    ({ tax }) =>
      tax?.value === reading.value && tax.sources.every(({ role }) => role === 'unlabelled'),
  );
  return { ...reading, isDoubtful: reading.isDoubtful || isUnlabelled };
}
