import type { Point } from '../../../model/geometry';
import type { Line } from '../../../model/polygon';

export interface WeightedPoint extends Point {
  weight: number;
}

/** Total least squares. The normal may point to either side. */
export function fitLine(points: WeightedPoint[]): Line {
  let weightSum = 0;
  let xSum = 0;
  let ySum = 0;
  let xySum = 0;
  let squareDifferenceSum = 0;
  for (const { x, y, weight } of points) {
    weightSum += weight;
    xSum += weight * x;
    ySum += weight * y;
    xySum += weight * x * y;
    squareDifferenceSum += weight * (x * x - y * y);
  }
  const meanX = xSum / weightSum;
  const meanY = ySum / weightSum;
  const covariance = xySum / weightSum - meanX * meanY;
  const varianceDifference = squareDifferenceSum / weightSum - meanX * meanX + meanY * meanY;
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normalX = -Math.sin(angle);
  const normalY = Math.cos(angle);
  return { normalX, normalY, offset: normalX * meanX + normalY * meanY };
}
