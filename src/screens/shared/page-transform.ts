import type { Frame, Point, Size } from '../../model/geometry';

/** The on-screen height at which a printed line is comfortable to read. */
const READABLE_LINE_HEIGHT = 18;
/** The largest fraction of the viewport that a focused frame may fill. */
const MAX_FRAME_FRACTION = 0.92;

interface PageTransform {
  scale: number;
  translateX: number;
  translateY: number;
}

/** Centres `frame`, given in fractions of `page`, in `viewport` at a readable size. */
export function computeFocusTransform(frame: Frame, page: Size, viewport: Size): PageTransform {
  const frameWidth = frame.width * page.width;
  const frameHeight = frame.height * page.height;
  const readableScale = Math.max(viewport.width / page.width, READABLE_LINE_HEIGHT / frameHeight);
  const fittingScale =
    MAX_FRAME_FRACTION * Math.min(viewport.width / frameWidth, viewport.height / frameHeight);
  const scale = Math.max(1, Math.min(readableScale, fittingScale, getMaxScale(page, viewport)));
  return {
    scale,
    translateX: (0.5 - frame.left - frame.width / 2) * page.width * scale,
    translateY: (0.5 - frame.top - frame.height / 2) * page.height * scale,
  };
}

/** The scale at which the page is three viewports wide. */
export function getMaxScale(page: Size, viewport: Size): number {
  return (3 * viewport.width) / page.width;
}

/** Converts a point of the unzoomed `viewport` to fractions of the `page` centred in it. */
export function convertToPageFractions(point: Point, page: Size, viewport: Size): Point {
  return {
    x: (point.x - viewport.width / 2) / page.width + 0.5,
    y: (point.y - viewport.height / 2) / page.height + 0.5,
  };
}
