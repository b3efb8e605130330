import { mapQuad, type Quad, type Size } from '../../model/geometry';
import {
  clipPolygon,
  computeArea,
  getImageCorners,
  getSides,
  intersectSides,
  isConvexClockwise,
  measureOverlap,
  type Line,
} from '../../model/polygon';

/** Clamping may cut off a sliver this small, which the crop's margin restores. */
const MAX_LOST_SHARE = 0.01;
const SIDE_SUBSET_COUNT = 2 ** 4;

function findFacingBorder(side: Line, borders: Line[]): Line {
  const getCosine = (border: Line) => border.normalX * side.normalX + border.normalY * side.normalY;
  return borders.reduce((best, border) => (getCosine(border) > getCosine(best) ? border : best));
}

/**
 * Returns a convex quad within the photo that covers the visible part of `corners`. Clamping a
 * corner that lies far outside would cut a wedge off the paper, so a side may move to the border.
 */
export function fitInPhoto(corners: Quad, size: Size): Quad {
  const frame = getImageCorners(size);
  const borders = getSides(frame);
  const sides = getSides(corners);
  const visiblePart = clipPolygon(corners, frame);

  const options = Array.from({ length: SIDE_SUBSET_COUNT }, (_, subsetMask) => {
    const movedSides = sides.map((side, index) =>
      subsetMask & (1 << index) ? findFacingBorder(side, borders) : side,
    );
    return mapQuad(intersectSides(movedSides), ({ x, y }) => ({
      x: Math.min(size.width, Math.max(0, x)),
      y: Math.min(size.height, Math.max(0, y)),
    }));
  });
  return options
    .filter(
      (quad) =>
        isConvexClockwise(quad) && measureOverlap(visiblePart, quad).lostShare <= MAX_LOST_SHARE,
    )
    .reduce((best, quad) => (computeArea(quad) < computeArea(best) ? quad : best), frame);
}
