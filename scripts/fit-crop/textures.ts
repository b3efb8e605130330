import { getBoundingFrame } from '../../src/model/geometry';
import type { Pixels } from '../../src/scan/crop/grid';
import type { Random } from '../../bench/support/random';
import type { Source } from './sources';

export type Color = [red: number, green: number, blue: number];
export type Texture = (x: number, y: number) => Color;
/** Values are between 0 and 1. */
export type Mask = (x: number, y: number) => number;

const NOISE_PERIOD = 64;
const MIN_TILE_SIDE = 16;

export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function mixColors(from: Color, to: Color, fraction: number): Color {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
    from[2] + (to[2] - from[2]) * fraction,
  ];
}

export function overlayTexture(bottom: Texture, top: Texture, getOpacity: Mask): Texture {
  return (x, y) => {
    const opacity = getOpacity(x, y);
    if (opacity === 0) return bottom(x, y);
    return opacity === 1 ? top(x, y) : mixColors(bottom(x, y), top(x, y), opacity);
  };
}

/** Bilinear, and clamped at the border. */
export function sampleColor({ width, height, rgba }: Pixels, x: number, y: number): Color {
  const column = Math.min(width - 1.001, Math.max(0, x - 0.5));
  const row = Math.min(height - 1.001, Math.max(0, y - 0.5));
  const right = column - Math.floor(column);
  const down = row - Math.floor(row);
  const start = 4 * (Math.floor(row) * width + Math.floor(column));
  const color: Color = [0, 0, 0];
  for (let channel = 0; channel < 3; channel++) {
    const upper = start + channel;
    const lower = upper + 4 * width;
    color[channel] =
      (rgba[upper]! * (1 - right) + rgba[upper + 4]! * right) * (1 - down) +
      (rgba[lower]! * (1 - right) + rgba[lower + 4]! * right) * down;
  }
  return color;
}

export function createColor(random: Random): Color {
  const level = 255 * random.nextFloat(0, 1) ** 0.7;
  const saturation = random.pickItem([0.02, 0.1, 0.3, 0.8]);
  const createChannel = () => level * (1 - random.nextFloat(0, saturation));
  const color: Color = [createChannel(), createChannel(), createChannel()];
  // Most tables are of a warm colour.
  return random.nextBoolean(0.5) ? color.sort((a, b) => b - a) : color;
}

/** Rotates `mask` by a random angle and moves its origin to a random point of the scene. */
export function placeMask(random: Random, mask: Mask): Mask {
  const angle = random.nextBoolean(0.3) ? 0 : random.nextFloat(0, 2 * Math.PI);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const [left, top] = [random.nextFloat(0, 320), random.nextFloat(0, 320)];
  return (x, y) =>
    mask((x - left) * cosine + (y - top) * sine, (y - top) * cosine - (x - left) * sine);
}

export function createRectangleMask(width: number, height: number, blur: number): Mask {
  return (x, y) => clampToUnit(Math.min(width / 2 - Math.abs(x), height / 2 - Math.abs(y)) / blur);
}

/** Folds `value` into 0 to `length`, as a mirrored tiling does. */
function reflectCoordinate(value: number, length: number): number {
  return Math.abs(value - 2 * length * Math.round(value / (2 * length)));
}

/** Value noise: stone if it is isotropic, wood grain if it is stretched. */
function createNoiseMask(random: Random): Mask {
  const rgba = new Uint8Array(4 * NOISE_PERIOD ** 2).map(() => random.nextFloat(0, 256));
  const noise = { width: NOISE_PERIOD, height: NOISE_PERIOD, rgba };
  const xScale = Math.exp(random.nextFloat(0, 4));
  const yScale = xScale * random.pickItem([1, 1, 8, 30]);
  const contrast = random.pickItem([1, 1, 4]);
  return (x, y) => {
    const [level] = sampleColor(
      noise,
      reflectCoordinate(x / xScale, NOISE_PERIOD),
      reflectCoordinate(y / yScale, NOISE_PERIOD),
    );
    return clampToUnit(0.5 + contrast * (level / 255 - 0.5));
  };
}

/** Stripes, planks, tiles or checks. */
function createStripeMask(random: Random): Mask {
  const period = Math.exp(random.nextFloat(1.5, 4.5));
  const thickness = random.nextBoolean(0.5)
    ? random.nextFloat(1, 3)
    : period * random.nextFloat(0.05, 0.5);
  const getStripe = (value: number) => clampToUnit(thickness - reflectCoordinate(value, period));
  return random.nextBoolean(0.5) ? getStripe : (x, y) => (getStripe(x) + getStripe(y)) / 2;
}

function createPattern(random: Random): Texture {
  const base = createColor(random);
  const accent = mixColors(
    base,
    random.nextBoolean(0.4) ? [0, 0, 0] : createColor(random),
    random.pickItem([0.05, 0.2, 0.5, 1]),
  );
  const mask = placeMask(
    random,
    random.nextBoolean(0.55) ? createNoiseMask(random) : createStripeMask(random),
  );
  return (x, y) => mixColors(base, accent, mask(x, y));
}

/** Tiles a strip of the real surface beside the paper, if `source` shows enough of it. */
function createRealSurface(random: Random, { pixels, corners }: Source): Texture | undefined {
  const { width, height } = pixels;
  const paper = getBoundingFrame(corners!);
  const right = paper.left + paper.width + MIN_TILE_SIDE;
  const bottom = paper.top + paper.height + MIN_TILE_SIDE;
  const strips = [
    { left: 0, top: 0, width: paper.left - MIN_TILE_SIDE, height },
    { left: 0, top: 0, width, height: paper.top - MIN_TILE_SIDE },
    { left: right, top: 0, width: width - right, height },
    { left: 0, top: bottom, width, height: height - bottom },
  ].filter((strip) => Math.min(strip.width, strip.height) >= MIN_TILE_SIDE);
  if (strips.length === 0) return undefined;
  const strip = random.pickItem(strips);
  const scale = random.nextFloat(0.7, 2.5);
  return (x, y) =>
    sampleColor(
      pixels,
      strip.left + reflectCoordinate(x * scale, strip.width),
      strip.top + reflectCoordinate(y * scale, strip.height),
    );
}

/** A plain grey, or a surface with up to three objects on it. */
export function createBackground(random: Random, labelledPhotos: Source[]): Texture {
  if (random.nextBoolean(0.15)) {
    const level = random.pickItem([0, 255, random.nextFloat(0, 255), random.nextFloat(0, 255)]);
    return () => [level, level, level];
  }
  const createSurface = () => {
    const realSurface = random.nextBoolean(0.45)
      ? createRealSurface(random, random.pickItem(labelledPhotos))
      : undefined;
    return realSurface ?? createPattern(random);
  };
  let background = createSurface();
  for (let objectCount = random.pickItem([0, 0, 1, 2, 3]); objectCount > 0; objectCount--) {
    const shape = createRectangleMask(
      random.nextFloat(20, 250),
      random.nextFloat(40, 500),
      random.pickItem([1, 2, 8]),
    );
    background = overlayTexture(background, createSurface(), placeMask(random, shape));
  }
  return background;
}
