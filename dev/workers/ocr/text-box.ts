import { rotateAroundOrigin, type Point, type Quad, type Size } from '../../../src/model/geometry';

/** A rotated rectangle. `angle` is clockwise, in radians. */
export interface TextBox extends Size {
  center: Point;
  angle: number;
}

/** Below this ratio of long to short side, a shape such as one digit has no reliable direction. */
const MIN_ASPECT_RATIO_FOR_ANGLE = 2.5;

function computePrincipalAngle(points: Point[]): number {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

function enclosePoints(points: Point[], angle: number): TextBox {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const point of points) {
    const { x, y } = rotateAroundOrigin(point, -angle);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const center = rotateAroundOrigin({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }, angle);
  return { center, angle, width: max.x - min.x, height: max.y - min.y };
}

export function fitTextBox(points: Point[]): TextBox {
  const box = enclosePoints(points, computePrincipalAngle(points));
  return box.width >= MIN_ASPECT_RATIO_FOR_ANGLE * box.height ? box : enclosePoints(points, 0);
}

export function getBoxCorners({ center, angle, width, height }: TextBox): Quad {
  function getCorner(signX: number, signY: number): Point {
    const offset = rotateAroundOrigin({ x: (signX * width) / 2, y: (signY * height) / 2 }, angle);
    return { x: Math.round(center.x + offset.x), y: Math.round(center.y + offset.y) };
  }
  return [getCorner(-1, -1), getCorner(1, -1), getCorner(1, 1), getCorner(-1, 1)];
}
