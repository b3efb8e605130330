import type { Size } from '../../src/model/geometry';
import type { Pixels } from '../../src/scan/crop/grid';
import type { Random } from '../../bench/support/random';
import {
  createRectangleMask,
  createColor,
  mixColors,
  overlayTexture,
  placeMask,
  type Color,
  type Mask,
  type Texture,
} from './textures';

/** Under mixed lighting, a shadow can be strongly orange or blue. */
const MAX_SHADOW_CASTS = [0.05, 0.15, 0.35];
const NEUTRAL_GAINS: Color = [1, 1, 1];

function createGains(random: Random, brightness: number, maxCast: number): Color {
  const warmth = random.nextFloat(-maxCast, maxCast);
  const tint = random.nextFloat(-maxCast, maxCast) / 3;
  return [brightness * (1 + warmth), brightness * (1 + tint), brightness * (1 - warmth)];
}

function applyGains(texture: Texture, gains: Color, mask: Mask = () => 1): Texture {
  return (x, y) => {
    const color = texture(x, y);
    const localGains = mixColors(NEUTRAL_GAINS, gains, mask(x, y));
    return [color[0] * localGains[0], color[1] * localGains[1], color[2] * localGains[2]];
  };
}

/** Scales the brightness and shifts the white balance. */
export function changeExposure(
  random: Random,
  texture: Texture,
  brightness: number,
  maxCast: number,
): Texture {
  return applyGains(texture, createGains(random, brightness, maxCast));
}

/** A sharp or soft shadow, such as that of the phone. */
export function castShadow(random: Random, texture: Texture): Texture {
  const shape = createRectangleMask(
    random.nextFloat(80, 400),
    random.nextFloat(150, 700),
    Math.exp(random.nextFloat(1, 5)),
  );
  return applyGains(
    texture,
    createGains(random, random.nextFloat(0.45, 0.9), random.pickItem(MAX_SHADOW_CASTS)),
    placeMask(random, shape),
  );
}

/** Light of another colour on the part that `mask` covers, as beyond a fold. */
export function shadeFold(random: Random, texture: Texture, mask: Mask): Texture {
  return applyGains(
    texture,
    createGains(random, random.nextFloat(0.65, 0.95), random.pickItem(MAX_SHADOW_CASTS)),
    mask,
  );
}

/** Prints the part that `mask` covers in negative, as a dark or coloured banner. */
export function printBanner(random: Random, paper: Texture, mask: Mask): Texture {
  const inkColor = mixColors([30, 30, 30], createColor(random), random.pickItem([0, 0.8]));
  return overlayTexture(
    paper,
    (x, y) => mixColors([255, 255, 255], inkColor, paper(x, y)[1] / 255),
    mask,
  );
}

export function renderTexture(random: Random, texture: Texture, { width, height }: Size): Pixels {
  const noiseLevel = random.pickItem([0, 0, 1.5, 3]);
  const rgba = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let index = 0; index < width * height; index++) {
    const color = texture((index % width) + 0.5, Math.floor(index / width) + 0.5);
    const noise = noiseLevel && random.nextFloat(-noiseLevel, noiseLevel);
    for (let channel = 0; channel < 3; channel++)
      rgba[4 * index + channel] = color[channel]! + noise;
  }
  return { width, height, rgba: new Uint8Array(rgba.buffer) };
}
