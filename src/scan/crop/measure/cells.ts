import type { Size } from '../../../model/geometry';
import { CELL_SIDE, type Pixels, type Plane } from '../grid';

/** Colours are logarithmic, so that a shadow shifts lightness and leaves the other two alone. */
export interface ColorPlanes extends Size {
  lightness: Plane;
  redness: Plane;
  yellowness: Plane;
}

/** The photo split into the surface's colour without its print, and that print. */
export interface Cells extends ColorPlanes {
  /** 0 to 1: how clearly the cell holds a thin dark mark. */
  ink: Plane;
}

/** The offset keeps sensor noise in dark areas from counting as contrast. */
export const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) =>
  Math.log((level + 32) / (255 + 32)),
);
/** A change of hue is better evidence of another material than a change of lightness. */
const CHROMA_GAIN = 2.5;
/** In cells. Taking each cell's lightest pixel moves the paper's edge outwards by this much. */
export const POOLING_BIAS = 1 / CELL_SIDE;
const MIN_INK_CONTRAST = 0.05;
const HALF_INK_CONTRAST = 0.12;

/** Packs each cell's lightest colour as 0xGGRRBB, so that comparing numbers compares green. */
function poolPixels({ width, height, rgba }: Pixels) {
  const abgrPixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  const lightestColors = new Int32Array(abgrPixels.length / CELL_SIDE ** 2);
  const darkestGreens = new Uint8Array(lightestColors.length);
  const side = CELL_SIDE;
  let cellIndex = 0;
  for (let top = 0; top < height; top += side) {
    for (let left = 0; left < width; left += side) {
      let lightest = 0;
      let maxGreen = -1;
      let minGreen = 0xff00;
      for (let row = 0, start = top * width + left; row < side; row++, start += width) {
        for (let index = start, end = start + side; index < end; index++) {
          const pixel = abgrPixels[index]!;
          const green = pixel & 0xff00;
          if (green < minGreen) minGreen = green;
          if (green > maxGreen) {
            maxGreen = green;
            lightest = pixel;
          }
        }
      }
      lightestColors[cellIndex] = ((lightest & 0xffff) << 8) | ((lightest >> 16) & 0xff);
      darkestGreens[cellIndex++] = minGreen >> 8;
    }
  }
  return { lightestColors, darkestGreens };
}

type Morphology = 'dilate' | 'erode';

function filterRowsAndTranspose(colors: Int32Array, width: number, operation: Morphology) {
  const height = colors.length / width;
  const selectExtreme = operation === 'dilate' ? Math.max : Math.min;
  const filtered = new Int32Array(colors.length);
  for (let y = 0; y < height; y++) {
    let previous = colors[y * width]!;
    let current = previous;
    let outputIndex = y;
    for (let index = y * width + 1, end = (y + 1) * width; index < end; index++) {
      const next = colors[index]!;
      filtered[outputIndex] = selectExtreme(previous, current, next);
      outputIndex += height;
      previous = current;
      current = next;
    }
    filtered[outputIndex] = selectExtreme(previous, current);
  }
  return filtered;
}

/** Replaces each colour with the extreme of its 3×3 neighbourhood. */
function applyMorphology(colors: Int32Array, { width, height }: Size, operation: Morphology) {
  return filterRowsAndTranspose(
    filterRowsAndTranspose(colors, width, operation),
    height,
    operation,
  );
}

export function measureCells(pixels: Pixels): Cells {
  const size = { width: pixels.width / CELL_SIDE, height: pixels.height / CELL_SIDE };
  const cellCount = size.width * size.height;
  const { lightestColors, darkestGreens } = poolPixels(pixels);
  // A morphological closing removes print and leaves the paper's outline where it is.
  const surfaceColors = applyMorphology(
    applyMorphology(lightestColors, size, 'dilate'),
    size,
    'erode',
  );
  // Ink is darker than the surface on every side of it, which the paper's outline is not.
  const surroundColors = applyMorphology(surfaceColors, size, 'erode');

  const lightness = new Float32Array(cellCount);
  const redness = new Float32Array(cellCount);
  const yellowness = new Float32Array(cellCount);
  const ink = new Float32Array(cellCount);
  for (let index = 0; index < cellCount; index++) {
    const color = surfaceColors[index]!;
    const green = LOG_LEVELS[color >> 16]!;
    lightness[index] = green;
    redness[index] = CHROMA_GAIN * (LOG_LEVELS[(color >> 8) & 0xff]! - green);
    yellowness[index] = CHROMA_GAIN * (green - LOG_LEVELS[color & 0xff]!);
    const contrast = LOG_LEVELS[surroundColors[index]! >> 16]! - LOG_LEVELS[darkestGreens[index]!]!;
    const excess = contrast - MIN_INK_CONTRAST;
    if (excess > 0) ink[index] = excess / (excess + HALF_INK_CONTRAST);
  }
  return { ...size, lightness, redness, yellowness, ink };
}
