export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

/** Four corners, clockwise from the top left. */
export type Quad = readonly [Point, Point, Point, Point];

export function getBoundingFrame(points: readonly Point[]): Frame {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}

export function mapQuad(quad: Quad, transform: (corner: Point) => Point): Quad {
  return [transform(quad[0]), transform(quad[1]), transform(quad[2]), transform(quad[3])];
}

/** Scales `size` down, never up, until its long side is at most `maxSide`. */
export function limitLongSide(size: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** The corners of `frame`, clockwise from the top left. */
export function getFrameCorners({ left, top, width, height }: Frame): Quad {
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}

export function rotateAroundOrigin({ x, y }: Point, radians: number): Point {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Converts a point in fractions of `size` to the unit of `size`. */
export function scalePoint({ x, y }: Point, size: Size): Point {
  return { x: x * size.width, y: y * size.height };
}

/** Converts a frame in the unit of `size` to fractions of `size`. */
export function normalizeFrame({ left, top, width, height }: Frame, size: Size): Frame {
  return {
    left: left / size.width,
    top: top / size.height,
    width: width / size.width,
    height: height / size.height,
  };
}

/** The largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Where `point` lies once its image, of `size`, has been turned clockwise by `quarterTurns`. */
export function rotatePoint(point: Point, size: Size, quarterTurns: number): Point {
  if (quarterTurns === 0) return point;
  const turnedPoint = { x: size.height - point.y, y: point.x };
  return rotatePoint(turnedPoint, rotateSize(size, 1), quarterTurns - 1);
}

/** Reorders `corners` so that straightening them also turns the result clockwise. */
export function rotateCorners(corners: Quad, quarterTurns: number): Quad {
  if (quarterTurns === 0) return corners;
  return rotateCorners([corners[3], corners[0], corners[1], corners[2]], quarterTurns - 1);
}

/** `quad`, in fractions of an image, once that image has been turned clockwise by `quarterTurns`. */
export function rotateUnitQuad(quad: Quad, quarterTurns: number): Quad {
  const turnCorner = (corner: Point) => rotatePoint(corner, { width: 1, height: 1 }, quarterTurns);
  return rotateCorners(mapQuad(quad, turnCorner), quarterTurns);
}
