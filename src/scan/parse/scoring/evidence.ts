import weightAdjustments from './weight-adjustments.json';

/** One fact that speaks for or against a candidate. */
export interface Evidence {
  name: string;
  /** The weight, in log odds, that the feature has before fitting. */
  priorWeight: number;
  strength: number;
}

type Feature<Subject> = [priorWeight: number, measure: (subject: Subject) => boolean | number];

export type WeightAdjustments = Record<string, number>;

/** Returns a function that lists the `features` that a subject has. */
export function defineFeatures<Subject>(
  groupName: string,
  features: Record<string, Feature<Subject>>,
): (subject: Subject) => Evidence[] {
  const definitions = Object.entries(features).map(([name, [priorWeight, measure]]) => ({
    name: `${groupName}.${name}`,
    priorWeight,
    measure,
  }));
  return (subject) => {
    const evidence: Evidence[] = [];
    for (const { name, priorWeight, measure } of definitions) {
      const strength = Number(measure(subject));
      if (strength) evidence.push({ name, priorWeight, strength });
    }
    return evidence;
  };
}

/** `adjustments` are added to the prior weights. `npm run fit:fields` writes the default ones. */
export function scoreEvidence(
  evidence: Evidence[],
  adjustments: WeightAdjustments = weightAdjustments,
): number {
  return evidence.reduce(
    (sum, { name, priorWeight, strength }) =>
      sum + strength * (priorWeight + (adjustments[name] ?? 0)),
    0,
  );
}

/** The `count` best of `options` by prior weights alone, so that fitting does not change them. */
export function selectStrongest<Option extends { evidence: Evidence[] }>(
  options: Option[],
  count: number,
): Option[] {
  return options
    .map((option) => ({ option, score: scoreEvidence(option.evidence, {}) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, count)
    .map(({ option }) => option);
}

/** The softmax function. */
export function convertToProbabilities(scores: number[]): number[] {
  const maxScore = scores.reduce((max, score) => Math.max(max, score), -Infinity);
  const odds = scores.map((score) => Math.exp(score - maxScore));
  const oddsSum = odds.reduce((sum, value) => sum + value, 0);
  return odds.map((value) => value / oddsSum);
}
