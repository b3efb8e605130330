import { getBoundingFrame, type Point, type Quad, type Size } from '../../src/model/geometry';
import type { Random } from '../../bench/support/random';

export interface Placement {
  toScene(point: Point): Point;
  toSource(point: Point): Point;
  /** Scene pixels for each source pixel. */
  scale: number;
}

export interface PlacementOptions {
  /** The subject's size relative to the largest that fits in the scene. */
  zoom: number;
  angle: number;
  /** 0 to 1: the strength of perspective and curl. */
  distortion: number;
}

const MAX_PERSPECTIVE = 0.3;
const MAX_CURL_PIXELS = 5;

/** Maps `subject`, a quad in a source, to a random position in a scene of `size`. */
export function createPlacement(
  random: Random,
  subject: Quad,
  size: Size,
  { zoom, angle, distortion }: PlacementOptions,
): Placement {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const bounds = getBoundingFrame(subject);
  const origin = { x: bounds.left + bounds.width / 2, y: bounds.top + bounds.height / 2 };
  const rotatedWidth = Math.abs(bounds.width * cosine) + Math.abs(bounds.height * sine);
  const rotatedHeight = Math.abs(bounds.width * sine) + Math.abs(bounds.height * cosine);
  const scale = zoom * Math.min(size.width / rotatedWidth, size.height / rotatedHeight);
  const centerX =
    size.width / 2 + random.nextFloat(-0.5, 0.5) * (size.width - scale * rotatedWidth);
  const centerY =
    size.height / 2 + random.nextFloat(-0.5, 0.5) * (size.height - scale * rotatedHeight);
  const maxTilt = (distortion * MAX_PERSPECTIVE) / Math.max(bounds.width, bounds.height);
  const tiltX = random.nextFloat(-maxTilt, maxTilt) / 2;
  const tiltY = random.nextFloat(-maxTilt, maxTilt);
  const mirror = random.pickItem([1, -1]);

  const curlPixels = distortion * zoom * random.nextFloat(0, MAX_CURL_PIXELS);
  const curlLength = random.nextFloat(30, 90);
  const curlPhase = random.nextFloat(0, 2 * Math.PI);
  const getCurl = (coordinate: number) =>
    curlPixels * Math.sin(coordinate / curlLength + curlPhase);

  return {
    scale,
    toScene(point) {
      const u = mirror * (point.x - origin.x);
      const v = point.y - origin.y;
      const factor = scale / (1 + tiltX * u + tiltY * v);
      const y = centerY + factor * (u * sine + v * cosine);
      const x = centerX + factor * (u * cosine - v * sine) + getCurl(y);
      return { x, y: y + getCurl(x) };
    },
    toSource(point) {
      const uncurledY = point.y - getCurl(point.x);
      const x = (point.x - getCurl(uncurledY) - centerX) / scale;
      const y = (uncurledY - centerY) / scale;
      const u = x * cosine + y * sine;
      const v = y * cosine - x * sine;
      const depth = Math.max(0.01, 1 - tiltX * u - tiltY * v);
      return { x: origin.x + (mirror * u) / depth, y: origin.y + v / depth };
    },
  };
}
