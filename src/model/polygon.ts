import { getDistance, getFrameCorners, type Point, type Quad, type Size } from './geometry';

/**
 * The points where `normalX * x + normalY * y = offset`. The normal has unit length and points to
 * the line's inner side, which for a side of a clockwise polygon is the polygon's interior.
 */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

export type Polygon = readonly Point[];

function createLine(from: Point, to: Point): Line {
  const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
  const normalX = (from.y - to.y) / length;
  const normalY = (to.x - from.x) / length;
  return { normalX, normalY, offset: normalX * from.x + normalY * from.y };
}

/** Positive on the inner side of `line`. */
export function getSignedDistance(line: Line, { x, y }: Point): number {
  return line.normalX * x + line.normalY * y - line.offset;
}

/** The coordinates are not finite if the lines are parallel. */
export function intersectLines(first: Line, second: Line): Point {
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return {
    x: (first.offset * second.normalY - second.offset * first.normalY) / determinant,
    y: (second.offset * first.normalX - first.offset * second.normalX) / determinant,
  };
}

/** Side `index` runs from corner `index` to the next. */
export function getSides(polygon: Polygon): Line[] {
  return polygon.map((corner, index) => createLine(corner, polygon[(index + 1) % polygon.length]!));
}

export function getSideLengths(polygon: Polygon): number[] {
  return polygon.map((corner, index) =>
    getDistance(corner, polygon[(index + 1) % polygon.length]!),
  );
}

/** The inverse of `getSides`, for four lines. */
export function intersectSides(sides: readonly Line[]): Quad {
  const getCorner = (index: number) => intersectLines(sides[(index + 3) % 4]!, sides[index]!);
  return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

export function getImageCorners({ width, height }: Size): Quad {
  return getFrameCorners({ left: 0, top: 0, width, height });
}

/** Positive for a clockwise polygon. */
export function computeArea(polygon: Polygon): number {
  return polygon.reduce((area, { x, y }, index) => {
    const next = polygon[(index + 1) % polygon.length]!;
    return area + (x * next.y - next.x * y) / 2;
  }, 0);
}

/** Whether each side has both other corners more than `minDistance` to its inner side. */
export function isConvexClockwise(quad: Quad, minDistance = 0): boolean {
  return getSides(quad).every((side, index) =>
    [2, 3].every((offset) => getSignedDistance(side, quad[(index + offset) % 4]!) > minDistance),
  );
}

function clipToLine(polygon: Polygon, line: Line): Polygon {
  const clipped: Point[] = [];
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length]!;
    const fromDistance = getSignedDistance(line, from);
    const toDistance = getSignedDistance(line, to);
    if (fromDistance >= 0) clipped.push(from);
    if (fromDistance * toDistance < 0) {
      clipped.push(interpolatePoints(from, to, fromDistance / (fromDistance - toDistance)));
    }
  });
  return clipped;
}

export function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Sutherland–Hodgman clipping. `convexClip` must be clockwise. */
export function clipPolygon(polygon: Polygon, convexClip: Polygon): Polygon {
  return getSides(convexClip).reduce(clipToLine, polygon);
}

export interface Overlap {
  /** Intersection over union. */
  iou: number;
  /** The share of the paper that is outside the crop. */
  lostShare: number;
}

/** `crop` must be convex. Both polygons are clockwise. */
export function measureOverlap(paper: Polygon, crop: Polygon): Overlap {
  const paperArea = computeArea(paper);
  if (paperArea <= 0 || computeArea(crop) <= 0) return { iou: 0, lostShare: 1 };
  const sharedArea = computeArea(clipPolygon(paper, crop));
  return {
    iou: sharedArea / (paperArea + computeArea(crop) - sharedArea),
    lostShare: 1 - sharedArea / paperArea,
  };
}
