import { readFileSync } from 'node:fs';
import { locateAllLines } from '../../bench/crop/kept-lines';
import { getLabelledCorners, type Row } from '../../bench/crop/rows';
import { getBoundingFrame, limitLongSide, mapQuad, type Quad } from '../../src/model/geometry';
import type { SkiaApi } from '../../src/ports/skia';
import type { Pixels } from '../../src/scan/crop/grid';
import { getImageCorners } from '../../src/model/polygon';
import { getSampleSize, readResizedPixels } from '../../src/scan/crop/sample-pixels';
import { decodePhoto, getImageSize } from '../../src/scan/image/skia-images';

/** A real image that scenes are made from. Coordinates are in `pixels`. */
export interface Source {
  id: string;
  kind: 'labelledPhoto' | 'unlabelledPhoto' | 'scan';
  pixels: Pixels;
  corners?: Quad;
  textLines: Quad[];
}

const MIN_PAPER_LEVEL = 150;

/** Merges the rows of each image, and drops an image if any of its rows is in another fold. */
export function selectTuneRows(rows: Row[]): Row[] {
  const images = [...new Set(rows.map(({ image }) => image))].sort();
  return images
    .map((image) => rows.filter((row) => row.image === image))
    .filter((imageRows) => imageRows.every(({ fold }) => fold === 'tune'))
    .map((imageRows) => imageRows.reduce((merged, row) => ({ ...merged, ...row })));
}

/** False for a scan that also shows the scanner's lid: its border is dark or far from the text. */
function isFilledWithPaper({ width, height, rgba }: Pixels, textLines: Quad[]): boolean {
  const isRowEndDark = (y: number) =>
    [2, width - 3].some((x) => rgba[4 * (y * width + x) + 1]! < MIN_PAPER_LEVEL);
  const darkRowCount = Array.from({ length: height }, (_, y) => y).filter(isRowEndDark).length;
  return darkRowCount < 0.2 * height && getBoundingFrame(textLines.flat()).width > 0.7 * width;
}

export function loadSource(skia: SkiaApi, row: Row): Source {
  const photo = decodePhoto(skia, readFileSync(row.image));
  const photoSize = getImageSize(photo);
  const sampleSize = getSampleSize(photoSize);
  const size = limitLongSide(photoSize, 2 * Math.max(sampleSize.width, sampleSize.height));
  const pixels = readResizedPixels(skia, photo, size);
  photo.dispose();

  const source = { id: row.id, pixels, textLines: locateAllLines(row, size) };
  const labelledCorners = getLabelledCorners(row);
  if (labelledCorners) {
    const scale = size.width / photoSize.width;
    const corners = mapQuad(labelledCorners, ({ x, y }) => ({ x: x * scale, y: y * scale }));
    return { ...source, kind: 'labelledPhoto', corners };
  }
  if (row.capture === 'scan' && isFilledWithPaper(pixels, source.textLines))
    return { ...source, kind: 'scan', corners: getImageCorners(size) };
  return { ...source, kind: 'unlabelledPhoto' };
}
