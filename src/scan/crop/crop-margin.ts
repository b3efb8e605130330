import type { Point, Quad, Size } from '../../model/geometry';

/** The margin on each side, as a fraction of the quad's shortest side. */
const MARGIN_FRACTION = 0.03;

function clampToPhoto(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

/** Moves `corners` (fractions of the photo) outwards, no further than the photo's border. */
export function addCropMargin(corners: Quad, photoSize: Size): Quad {
  const measurePixels = (from: Point, to: Point) =>
    Math.hypot((to.x - from.x) * photoSize.width, (to.y - from.y) * photoSize.height);
  const getCorner = (index: number) => corners[index % 4]!;
  const sideLengths = corners.map((corner, index) => measurePixels(corner, getCorner(index + 1)));
  const margin = MARGIN_FRACTION * Math.min(...sideLengths);

  const moveCorner = (index: number): Point => {
    const corner = getCorner(index);
    let { x, y } = corner;
    for (const neighbor of [getCorner(index + 1), getCorner(index + 3)]) {
      const extension = margin / Math.max(1, measurePixels(corner, neighbor));
      x += (corner.x - neighbor.x) * extension;
      y += (corner.y - neighbor.y) * extension;
    }
    return { x: clampToPhoto(x), y: clampToPhoto(y) };
  };
  return [moveCorner(0), moveCorner(1), moveCorner(2), moveCorner(3)];
}
