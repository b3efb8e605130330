import { mapQuad, type Quad, type Size } from '../../model/geometry';
import { fitInPhoto } from './fit-in-photo';
import { getSides, getSideLengths, intersectSides } from '../../model/polygon';

/** The margin on each side, as a fraction of the quad's shortest side. */
const MARGIN_FRACTION = 0.03;

/** Moves `corners` (fractions of the photo) outwards, no further than the photo's border. */
export function addCropMargin(corners: Quad, photoSize: Size): Quad {
  const { width, height } = photoSize;
  const pixelCorners = mapQuad(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
  const margin = MARGIN_FRACTION * Math.min(...getSideLengths(pixelCorners));
  const movedSides = getSides(pixelCorners).map((side) => ({
    ...side,
    offset: side.offset - margin,
  }));
  const expanded = fitInPhoto(intersectSides(movedSides), photoSize);
  return mapQuad(expanded, ({ x, y }) => ({ x: x / width, y: y / height }));
}
