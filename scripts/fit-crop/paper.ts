import {
  getBoundingFrame,
  getDistance,
  getFrameCorners,
  type Quad,
} from '../../src/model/geometry';
import { getSides, getSignedDistance, interpolatePoints } from '../../src/model/polygon';
import { printBanner, shadeFold } from './lighting';
import type { Placement } from './placement';
import type { Random } from '../../bench/support/random';
import type { Source } from './sources';
import {
  clampToUnit,
  mixColors,
  overlayTexture,
  sampleColor,
  type Mask,
  type Texture,
} from './textures';

export function placeSource({ pixels }: Source, placement: Placement): Texture {
  return (x, y) => {
    const point = placement.toSource({ x, y });
    return sampleColor(pixels, point.x, point.y);
  };
}

export function createQuadMask(quad: Quad, placement: Placement, blurPixels: number): Mask {
  const sides = getSides(quad);
  return (x, y) => {
    const point = placement.toSource({ x, y });
    let distance = Infinity;
    for (const side of sides) distance = Math.min(distance, getSignedDistance(side, point));
    return clampToUnit(0.5 + (distance * placement.scale) / blurPixels);
  };
}

export function addThumb(random: Random, texture: Texture, corners: Quad): Texture {
  const sideIndex = random.pickItem([0, 1, 2, 3]);
  const tip = interpolatePoints(
    corners[sideIndex]!,
    corners[(sideIndex + 1) % 4]!,
    random.nextFloat(0, 1),
  );
  const paperWidth = getDistance(corners[0], corners[1]);
  const radius = paperWidth * random.nextFloat(0.08, 0.2);
  const skin = mixColors([90, 55, 40], [235, 180, 155], random.nextFloat(0, 1));
  return overlayTexture(
    texture,
    () => skin,
    (x, y) => clampToUnit(radius - Math.sqrt((x - tip.x) ** 2 + (y - tip.y) ** 2)),
  );
}

/** The source's paper, sometimes folded or with a banner across it. */
export function createPaper(random: Random, source: Source, placement: Placement): Texture {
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
  if (source.kind === 'scan' && random.nextBoolean(0.5)) {
    const start = random.nextFloat(0, random.pickItem([0.03, 0.08, 0.85]));
    paper = printBanner(
      random,
      paper,
      createBandMask(start, random.nextFloat(0.03, 0.13), random.nextFloat(-0.01, 0.06)),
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

/** Tints `background` until it has nearly the colour of the blank paper. */
export function matchPaperColor(background: Texture, paper: Texture, corners: Quad): Texture {
  const colors = Array.from({ length: 20 }, (_, step) => {
    const { x, y } = interpolatePoints(corners[0], corners[2], (step + 0.5) / 20);
    return paper(x, y);
  });
  const upperQuartileColor = colors.sort((a, b) => a[1] - b[1])[15]!;
  return overlayTexture(
    background,
    () => upperQuartileColor,
    () => 0.95,
  );
}
