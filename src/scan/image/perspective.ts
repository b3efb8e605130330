import { getDistance, type Quad, type Size } from '../../model/geometry';

/** Takes the longer of each two opposite edges, so that straightening loses no detail. */
export function getStraightenedSize([topLeft, topRight, bottomRight, bottomLeft]: Quad): Size {
  return {
    width: Math.max(getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight)),
    height: Math.max(getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight)),
  };
}

/** The row-major 3×3 homography that maps `corners` onto a rectangle of `size`. */
export function createStraighteningMatrix(corners: Quad, { width, height }: Size): number[] {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const rightEdge = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottomEdge = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const edgeDeterminant = rightEdge.x * bottomEdge.y - rightEdge.y * bottomEdge.x;

  // [a b c; d e f; g h 1] maps the unit square onto `corners`.
  const g = (skewX * bottomEdge.y - skewY * bottomEdge.x) / edgeDeterminant;
  const h = (rightEdge.x * skewY - rightEdge.y * skewX) / edgeDeterminant;
  const a = topRight.x * (1 + g) - topLeft.x;
  const b = bottomLeft.x * (1 + h) - topLeft.x;
  const c = topLeft.x;
  const d = topRight.y * (1 + g) - topLeft.y;
  const e = bottomLeft.y * (1 + h) - topLeft.y;
  const f = topLeft.y;

  // A homography's adjugate is its inverse up to scale. The first two rows stretch it to `size`.
  const lastElement = a * e - b * d;
  return [
    ...[e - f * h, c * h - b, b * f - c * e].map((element) => element * width),
    ...[f * g - d, a - c * g, c * d - a * f].map((element) => element * height),
    ...[d * h - e * g, b * g - a * h, lastElement],
  ].map((element) => element / lastElement);
}
