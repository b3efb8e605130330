import type { Candidate, FieldReading } from '../../../model/reading';
import { convertToProbabilities, scoreEvidence, type Evidence } from './evidence';

export interface Proposal<Value> {
  /** Null proposes that the value is not printed, or was not recognised. */
  candidate: Candidate<Value> | null;
  evidence: Evidence[];
}

export interface RankedCandidate<Value> extends Candidate<Value> {
  probability: number;
}

const MAX_ALTERNATIVE_COUNT = 3;
const MIN_ALTERNATIVE_PROBABILITY = 0.001;

/** The proposal that every candidate for `fieldName` has to beat. */
export function proposeAbsence(fieldName: string, priorWeight: number): Proposal<never> {
  return { candidate: null, evidence: [{ name: `${fieldName}.absent`, priorWeight, strength: 1 }] };
}

/** One candidate for each value, likeliest first. Proposals with the same key pool their odds. */
export function rankProposals<Value>(
  proposals: Proposal<Value>[],
  getKey: (value: Value) => unknown = (value) => value,
): RankedCandidate<Value>[] {
  const scores = proposals.map(({ evidence }) => scoreEvidence(evidence));
  const candidates = convertToProbabilities(scores)
    .flatMap((probability, index) => {
      const candidate = proposals[index]?.candidate;
      return candidate ? [{ ...candidate, probability }] : [];
    })
    .sort((a, b) => b.probability - a.probability);
  const candidateByKey = new Map<unknown, RankedCandidate<Value>>();
  for (const candidate of candidates) {
    const key = getKey(candidate.value);
    const likeliest = candidateByKey.get(key);
    if (likeliest) likeliest.probability += candidate.probability;
    else candidateByKey.set(key, candidate);
  }
  return [...candidateByKey.values()].sort((a, b) => b.probability - a.probability);
}

export interface Thresholds {
  /** Below this probability the field stays empty. */
  fill: number;
  /** Below this probability the field is marked doubtful. */
  trust: number;
}

export function createFieldReading<Value>(
  [best, ...others]: RankedCandidate<Value>[],
  thresholds: Thresholds,
): FieldReading<Value> | null {
  if (!best || best.probability < thresholds.fill) return null;
  const isDoubtful = best.probability < thresholds.trust;
  return {
    value: best.value,
    source: best.source,
    confidence: Math.min(1, best.probability),
    isDoubtful,
    alternatives: others
      .filter(({ probability }) => isDoubtful || probability >= MIN_ALTERNATIVE_PROBABILITY)
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map(({ value, source }) => ({ value, source })),
  };
}
