/** A seeded generator, so that the same photos always give the same weights. */
export interface Random {
  nextFloat(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The Park–Miller generator. */
export function createRandom(seed: number): Random {
  let state = seed;
  const nextFloat = (min: number, max: number) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
  return {
    nextFloat,
    nextBoolean: (probability) => nextFloat(0, 1) < probability,
    pickItem: (items) => items[Math.floor(nextFloat(0, items.length))]!,
  };
}
