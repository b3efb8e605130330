import type { Size } from '../../model/geometry';

/** 58 mm, the narrowest common till roll. */
const MIN_READABLE_WIDTH = 220;
const MAX_STRIP_COUNT = 3;
const STRIP_GAP = 12;
/** Repeated at the top of the next strip, so that no line of text is cut in both. */
const STRIP_OVERLAP = 24;
/** Enlarging a small image further would only blur it. */
const MAX_SCALE = 1.5;

function computeScale(image: Size, area: Size, stripCount: number): number {
  const stripWidth = (area.width - (stripCount - 1) * STRIP_GAP) / stripCount;
  const totalHeight = stripCount * area.height - (stripCount - 1) * STRIP_OVERLAP;
  return Math.min(stripWidth / image.width, totalHeight / image.height, MAX_SCALE);
}

function chooseStripCount(image: Size, area: Size): number {
  for (let stripCount = 1; stripCount < MAX_STRIP_COUNT; stripCount++) {
    const scale = computeScale(image, area, stripCount);
    if (scale === MAX_SCALE || image.width * scale >= MIN_READABLE_WIDTH) return stripCount;
  }
  return MAX_STRIP_COUNT;
}

/** Fits an image into `area`. One too long to be read that way continues in strips side by side. */
export function renderImageStrips(image: Size, imageUri: string, area: Size): string {
  const stripCount = chooseStripCount(image, area);
  const scale = computeScale(image, area, stripCount);
  const width = Math.max(1, Math.floor(image.width * scale));
  const height = Math.max(1, Math.floor(image.height * scale));
  const stripHeight = Math.ceil((height + (stripCount - 1) * STRIP_OVERLAP) / stripCount);
  if (stripCount === 1) {
    return `<div class="strips"><img src="${imageUri}" width="${width}" height="${height}"></div>`;
  }
  // An SVG viewport clips without overflow, which an engine could carry over to the next page.
  const imageElement = `<image href="${imageUri}" width="${width}" height="${height}" preserveAspectRatio="none"/>`;
  const strips = Array.from({ length: stripCount }, (_, stripIndex) => {
    const viewBox = `0 ${stripIndex * (stripHeight - STRIP_OVERLAP)} ${width} ${stripHeight}`;
    return `<svg width="${width}" height="${stripHeight}" viewBox="${viewBox}">${imageElement}</svg>`;
  });
  return `<div class="strips" style="gap:${STRIP_GAP}px">${strips.join('')}</div>`;
}
