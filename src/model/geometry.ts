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
