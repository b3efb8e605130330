import {
  getBoundingFrame,
  getFrameCorners,
  mapQuad,
  rotatePoint,
  rotateSize,
} from '../../model/geometry';
import type { PageText } from '../../model/recognized-text';

/** The same text on the page once it has been turned clockwise by `quarterTurns`. */
export function rotatePageText(pageText: PageText, quarterTurns: number): PageText {
  if (quarterTurns === 0) return pageText;
  const lines = pageText.lines.map((line) => {
    const corners = line.cornerPoints ?? (line.frame && getFrameCorners(line.frame));
    if (!corners) return line;
    const cornerPoints = mapQuad(corners, (corner) => rotatePoint(corner, pageText, quarterTurns));
    return { ...line, cornerPoints, frame: getBoundingFrame(cornerPoints) };
  });
  return { ...pageText, ...rotateSize(pageText, quarterTurns), lines };
}
