import { mapQuad, type Quad } from '../../src/model/geometry';
import { PIXELS_PER_BLOCK, type Pixels, type Plane } from '../../src/scan/crop/grid';
import { getSides, getSignedDistance } from '../../src/model/polygon';
import {
  composeCloseUp,
  composeCutOut,
  composeInset,
  type Compose,
  type Composition,
} from './compositions';
import { castShadow, changeExposure, renderTexture } from './lighting';
import { createQuadMask } from './paper';
import type { Random } from '../../bench/support/random';
import type { Source } from './sources';
import { createBackground } from './textures';

/** A training image and what is known about it. */
export interface Scene {
  pixels: Pixels;
  corners?: Quad;
  textLines: Quad[];
  /** For each block: 1 for paper, 0 for background, NaN if unknown. */
  paperLabels: Plane;
}

const RECIPES: { kind: Source['kind']; compose: Compose; frequency: number }[] = [
  { kind: 'labelledPhoto', compose: composeCloseUp, frequency: 6 },
  { kind: 'labelledPhoto', compose: composeInset, frequency: 4 },
  { kind: 'labelledPhoto', compose: composeCutOut, frequency: 3 },
  { kind: 'scan', compose: composeCutOut, frequency: 5 },
  { kind: 'scan', compose: composeCloseUp, frequency: 2 },
  { kind: 'unlabelledPhoto', compose: composeCloseUp, frequency: 6 },
];

function labelBlocks(source: Source, { size, placement }: Composition): Plane {
  const columnCount = size.width / PIXELS_PER_BLOCK;
  const paperMask = source.corners && createQuadMask(source.corners, placement, PIXELS_PER_BLOCK);
  const lineSides = source.textLines.map(getSides);
  return new Float32Array((columnCount * size.height) / PIXELS_PER_BLOCK).map((_, index) => {
    const x = ((index % columnCount) + 0.5) * PIXELS_PER_BLOCK;
    const y = (Math.floor(index / columnCount) + 0.5) * PIXELS_PER_BLOCK;
    if (paperMask) return paperMask(x, y);
    const point = placement.toSource({ x, y });
    const isText = lineSides.some((sides) =>
      sides.every((side) => getSignedDistance(side, point) > 0),
    );
    return isText ? 1 : NaN;
  });
}

export function generateScenes(random: Random, sources: Source[], sceneCount: number): Scene[] {
  const selectSources = (kind: Source['kind']) => sources.filter((source) => source.kind === kind);
  const recipes = RECIPES.flatMap((recipe) =>
    Array.from({ length: recipe.frequency }, () => recipe),
  );
  return Array.from({ length: sceneCount }, (_, index) => {
    const { kind, compose } = recipes[index % recipes.length]!;
    const source = random.pickItem(selectSources(kind));
    const composition = compose(
      random,
      source,
      createBackground(random, selectSources('labelledPhoto')),
    );
    let { texture } = composition;
    if (random.nextBoolean(0.35)) texture = castShadow(random, texture);
    if (random.nextBoolean(0.6))
      texture = changeExposure(random, texture, random.nextFloat(0.65, 1.15), 0.12);
    const placeQuad = (quad: Quad): Quad => {
      const [a, b, c, d] = mapQuad(quad, composition.placement.toScene);
      const isMirrored = (b.x - a.x) * (d.y - a.y) < (b.y - a.y) * (d.x - a.x);
      return isMirrored ? [b, a, d, c] : [a, b, c, d];
    };
    return {
      pixels: renderTexture(random, texture, composition.size),
      corners: source.corners && placeQuad(source.corners),
      textLines: source.textLines.map(placeQuad),
      paperLabels: labelBlocks(source, composition),
    };
  });
}
