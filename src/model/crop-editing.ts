import { mapQuad, rotateUnitQuad, type Point, type Quad } from './geometry';
import { isConvexClockwise } from './polygon';
import type { PageCrop } from './receipt-image';

/** How close a corner may come to a side that it is not on, as a fraction of the photo. */
const MIN_CORNER_DISTANCE = 0.03;

/** The corners in fractions of the photo as it is displayed: turned by `crop.quarterTurns`. */
export function getDisplayedCorners({ corners, quarterTurns }: PageCrop): Quad {
  return rotateUnitQuad(corners, quarterTurns);
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** Moves a displayed corner, within the photo. Returns `crop` itself if the corners would cross. */
export function moveCropCorner(crop: PageCrop, cornerIndex: number, target: Point): PageCrop {
  const displayedCorners = getDisplayedCorners(crop);
  const position = { x: clampFraction(target.x), y: clampFraction(target.y) };
  const movedCorners = mapQuad(displayedCorners, (corner) =>
    corner === displayedCorners[cornerIndex] ? position : corner,
  );
  if (!isConvexClockwise(movedCorners, MIN_CORNER_DISTANCE)) return crop;
  const inverseTurns = (4 - crop.quarterTurns) % 4;
  const corners = rotateUnitQuad(movedCorners, inverseTurns);
  return { ...crop, corners };
}
