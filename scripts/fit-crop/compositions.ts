import { mapQuad, rotateSize, type Size } from '../../src/model/geometry';
import { getImageCorners } from '../../src/model/polygon';
import { getSampleSize } from '../../src/scan/crop/sample-pixels';
import { changeExposure } from './lighting';
import { addThumb, createPaper, createQuadMask, matchPaperColor, placeSource } from './paper';
import { createPlacement, type Placement } from './placement';
import type { Random } from '../../bench/support/random';
import type { Source } from './sources';
import { overlayTexture, type Texture } from './textures';

export interface Composition {
  size: Size;
  placement: Placement;
  texture: Texture;
}

export type Compose = (random: Random, source: Source, background: Texture) => Composition;

const ASPECT_RATIOS = [3 / 4, 3 / 4, 3 / 4, 9 / 16, 1, 4 / 3];

function pickAngle(random: Random): number {
  return random.nextBoolean(0.5) ? random.nextFloat(-0.12, 0.12) : random.nextFloat(0, 2 * Math.PI);
}

/** The source itself, turned by quarters and perhaps closer. */
export const composeCloseUp: Compose = (random, source) => {
  const { width, height } = source.pixels;
  const quarterTurns = random.pickItem([0, 0, 1, 2, 3]);
  const size = getSampleSize(rotateSize({ width, height }, quarterTurns));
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
export const composeInset: Compose = (random, source, background) => {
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

/** The paper alone on another surface. */
export const composeCutOut: Compose = (random, source, background) => {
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
  const isOnMatchingTable = random.nextBoolean(0.15);
  const table = isOnMatchingTable
    ? matchPaperColor(background, paper, mapQuad(corners, placement.toScene))
    : background;
  const shadowOpacity = random.nextFloat(isOnMatchingTable ? 0.2 : 0, 0.5);
  const [shadowX, shadowY] = [random.nextFloat(-2, 2), random.nextFloat(-2, 2)];
  const surface = overlayTexture(
    table,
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
