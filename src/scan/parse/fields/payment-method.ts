import type { FieldReading } from '../../../model/reading';
import type { PaymentMethod } from '../../../model/receipt';
import { createSourceLine } from '../layout/row';
import { defineFeatures } from '../scoring/evidence';
import {
  createFieldReading,
  proposeAbsence,
  rankProposals,
  type Thresholds,
} from '../scoring/rank-proposals';
import { hasConcept } from '../tokens/keywords';
import { getPrices, type TokenRow } from '../tokens/tokenize-rows';

interface Subject {
  method: PaymentMethod;
  row: TokenRow;
  total: number;
}

const METHODS = ['cash', 'card', 'transfer'] as const;
const THRESHOLDS: Thresholds = { fill: 0.6, trust: 0.75 };

const findEvidence = defineFeatures<Subject>('payment', {
  mentioned: [-2, () => true],
  paysTotal: [2, ({ row, total }) => row.amounts.some(({ value }) => value === total)],
  coversTotal: [4, ({ row, total }) => getPrices(row).some(({ value }) => value >= total)],
  paymentLabel: [3.5, ({ row }) => hasConcept(row.keywords, 'paid')],
  maskedNumber: [
    3.5,
    ({ method, row }) => method === 'card' && /[x*#•]{4}\s?\d{4}/.test(row.foldedText),
  ],
  cardSlipLine: [
    3,
    ({ method, row }) =>
      method === 'card' &&
      row.keywords.reduce((length, { start, end }) => length + end - start + 1, 0) >=
        row.text.length,
  ],
  zeroAmount: [-6, ({ row }) => getPrices(row).some(({ value }) => value === 0)],
  otherLabel: [-6, ({ row }) => hasConcept(row.keywords, 'change', 'unrelated', 'discount', 'fee')],
  sentence: [-3, ({ row }) => row.text.split(' ').length > 8],
});

export function readPaymentMethod(
  rows: TokenRow[],
  total = Infinity,
): FieldReading<PaymentMethod> | null {
  const proposals = rows.flatMap((row) => {
    const keywords = row.keywords.filter(({ isApproximate }) => !isApproximate);
    return METHODS.filter((method) => hasConcept(keywords, method)).map((method) => ({
      candidate: { value: method, source: createSourceLine(row) },
      evidence: findEvidence({ method, row, total }),
    }));
  });
  const absence = proposeAbsence('payment', 0);
  return createFieldReading(rankProposals<PaymentMethod>([...proposals, absence]), THRESHOLDS);
}
