import {
  getBoundingFrame,
  getFrameCorners,
  mapQuad,
  type Quad,
  type Size,
} from '../../src/model/geometry';
import { PIXELS_PER_BLOCK, type Pixels, type Plane } from '../../src/scan/crop/grid';
import {
  getImageCorners,
  getSides,
  getSignedDistance,
  interpolatePoints,
} from '../../src/scan/crop/polygon';
import { getSampleSize } from '../../src/scan/crop/sample-pixels';
import { castShadow, changeExposure, printBanner, renderTexture, shadeFold } from './lighting';
import { createPlacement, type Placement } from './placement';
import type { Random } from './random';
import type { Source } from './sources';
import {
  clampToUnit,
  createBackground,
  mixColors,
  overlayTexture,
  sampleColor,
  type Mask,
  type Texture,
} from './textures';

/** A training image and what is known about it. */
export interface Scene {
  pixels: Pixels;
  corners?: Quad;
  textLines: Quad[];
  /** For each block: 1 for paper, 0 for background, NaN if unknown. */
  paperLabels: Plane;
}

interface Composition {
  size: Size;
  placement: Placement;
  texture: Texture;
}

type Compose = (random: Random, source: Source, background: Texture) => Composition;

const ASPECT_RATIOS = [3 / 4, 3 / 4, 3 / 4, 9 / 16, 1, 4 / 3];

function placeSource({ pixels }: Source, placement: Placement): Texture {
  return (x, y) => {
    const point = placement.toSource({ x, y });
    return sampleColor(pixels, point.x, point.y);
  };
}

function createQuadMask(quad: Quad, placement: Placement, blurPixels: number): Mask {
  const sides = getSides(quad);
  return (x, y) => {
    const point = placement.toSource({ x, y });
    let distance = Infinity;
    for (const side of sides) distance = Math.min(distance, getSignedDistance(side, point));
    return clampToUnit(0.5 + (distance * placement.scale) / blurPixels);
  };
}

function pickAngle(random: Random): number {
  return random.nextBoolean(0.5) ? random.nextFloat(-0.12, 0.12) : random.nextFloat(0, 2 * Math.PI);
}

/** The source itself, turned by quarters and perhaps closer. */
const composeCloseUp: Compose = (random, source) => {
  const { width, height } = source.pixels;
  const quarterTurns = random.pickItem([0, 0, 1, 2, 3]);
  const size = getSampleSize(
    quarterTurns % 2 ? { width: height, height: width } : { width, height },
  );
  const closeness = random.nextBoolean(0.55) ? 0 : random.nextFloat(0, 1);
  const placement = createPlacement(random, getImageCorners(source.pixels), size, {
    zoom: 1 + 0.5 * closeness,
    angle:
      (quarterTurns * Math.PI) / 2 +
      closeness * random.nextFloat(-0.15, 0.15) * Math.min(1, width / height),
    distortion: closeness / 2,
  });
  return {
    size,
    placement,
    texture:
      source.kind === 'scan'
        ? createPaper(random, source, placement)
        : placeSource(source, placement),
  };
};

/** The whole source on another surface, like a receipt on a tray. */
const composeInset: Compose = (random, source, background) => {
  const size = getSampleSize({ width: random.pickItem(ASPECT_RATIOS), height: 1 });
  const frame = getImageCorners(source.pixels);
  const placement = createPlacement(random, frame, size, {
    zoom: random.nextFloat(0.4, 1.2),
    angle: pickAngle(random),
    distortion: 0,
  });
  const mask = createQuadMask(frame, placement, 1);
  return {
    size,
    placement,
    texture: overlayTexture(background, placeSource(source, placement), mask),
  };
};

function addThumb(random: Random, texture: Texture, corners: Quad): Texture {
  const sideIndex = random.pickItem([0, 1, 2, 3]);
  const tip = interpolatePoints(
    corners[sideIndex]!,
    corners[(sideIndex + 1) % 4]!,
    random.nextFloat(0, 1),
  );
  const paperWidth = Math.hypot(corners[1].x - corners[0].x, corners[1].y - corners[0].y);
  const radius = paperWidth * random.nextFloat(0.08, 0.2);
  const skin = mixColors([90, 55, 40], [235, 180, 155], random.nextFloat(0, 1));
  return overlayTexture(
    texture,
    () => skin,
    (x, y) => clampToUnit(radius - Math.sqrt((x - tip.x) ** 2 + (y - tip.y) ** 2)),
  );
}

/** The source's paper, sometimes folded or with a banner across it. */
function createPaper(random: Random, source: Source, placement: Placement): Texture {
  const bounds = getBoundingFrame(source.corners!);
  const createBandMask = (start: number, length: number, sideMargin: number) => {
    const band = getFrameCorners({
      left: bounds.left + sideMargin * bounds.width,
      top: bounds.top + start * bounds.height,
      width: (1 - 2 * sideMargin) * bounds.width,
      height: length * bounds.height,
    });
    return createQuadMask(band, placement, 1);
  };
  let paper = placeSource(source, placement);
  if (source.kind === 'scan' && random.nextBoolean(0.3)) {
    const start = random.nextFloat(0, random.pickItem([0.08, 0.85]));
    paper = printBanner(
      random,
      paper,
      createBandMask(start, random.nextFloat(0.03, 0.13), random.nextFloat(-0.02, 0.08)),
    );
  }
  if (random.nextBoolean(0.3)) {
    paper = shadeFold(
      random,
      paper,
      createBandMask(random.pickItem([-1, 1]) * random.nextFloat(0.5, 0.9), 1, -1),
    );
  }
  return paper;
}

/** The paper alone on another surface. */
const composeCutOut: Compose = (random, source, background) => {
  const size = getSampleSize({ width: random.pickItem(ASPECT_RATIOS), height: 1 });
  const corners = source.corners!;
  const placement = createPlacement(random, corners, size, {
    zoom: random.nextFloat(0.35, 1.4),
    angle: pickAngle(random),
    distortion: 1,
  });
  const brightness =
    source.kind === 'scan' ? random.nextFloat(0.7, 0.98) : random.nextFloat(0.95, 1.2);
  const paper = changeExposure(random, createPaper(random, source, placement), brightness, 0.04);
  const shadowMask = createQuadMask(corners, placement, random.nextFloat(2, 10));
  const shadowOpacity = random.nextFloat(0, 0.5);
  const [shadowX, shadowY] = [random.nextFloat(-3, 3), random.nextFloat(-3, 3)];
  const surface = overlayTexture(
    background,
    () => [0, 0, 0],
    (x, y) => shadowOpacity * shadowMask(x + shadowX, y + shadowY),
  );
  const texture = overlayTexture(surface, paper, createQuadMask(corners, placement, 1));
  const isHeld = random.nextBoolean(0.2);
  return {
    size,
    placement,
    texture: isHeld ? addThumb(random, texture, mapQuad(corners, placement.toScene)) : texture,
  };
};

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
