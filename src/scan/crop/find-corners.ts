import {
  getBoundingFrame,
  mapQuad,
  rotateCorners,
  type Frame,
  type Quad,
} from '../../model/geometry';
import { proposeCandidates, type Candidate } from './outline/candidates';
import { POOLING_BIAS } from './measure/cells';
import { chooseCandidate } from './outline/choose-candidate';
import { collectEvidence } from './maps/evidence';
import { fitInPhoto } from './fit-in-photo';
import { WHOLE_REGION, type Pixels } from './grid';
import { expandAroundPrint } from './keep-print';
import { computeArea, getSides, intersectSides } from '../../model/polygon';
import { isScanOrScreenshot } from './scan-or-screenshot';
import networks from './weights.json';

/** Returns a small copy of `region`, which is in fractions of the photo. */
export type SampleRegion = (region: Frame) => Pixels;

/** Anything smaller is more likely a label or a word than a receipt. */
const MIN_AREA_SHARE = 0.01;
/** A crop that keeps more of the image than this gains too little to be worth any risk. */
const MAX_AREA_SHARE = 0.95;
/** A region up to this share of the photo is searched again, at the higher resolution it allows. */
const MAX_ZOOM_AREA_SHARE = 0.5;
const ZOOM_PADDING = 0.1;

/** The top side is the one whose inward normal points most nearly down. */
function startAtTopLeft(corners: Quad): Quad {
  const downComponents = getSides(corners).map(({ normalY }) => normalY);
  return rotateCorners(corners, 4 - downComponents.indexOf(Math.max(...downComponents)));
}

function removePoolingBias({ sides }: Candidate): Quad {
  return intersectSides(
    sides.map(({ profile }) =>
      profile.isBorder ? profile : { ...profile, offset: profile.offset + POOLING_BIAS },
    ),
  );
}

function findCornersInSample(pixels: Pixels): Quad | null {
  const evidence = collectEvidence(pixels, networks);
  const { width, height } = evidence.cells;
  const candidate = chooseCandidate(proposeCandidates(evidence), evidence, networks.ranking);
  const corners = fitInPhoto(
    expandAroundPrint(removePoolingBias(candidate), evidence),
    evidence.cells,
  );
  const areaShare = computeArea(corners) / (width * height);
  if (areaShare < MIN_AREA_SHARE || areaShare > MAX_AREA_SHARE) return null;
  if (isScanOrScreenshot(corners, pixels, evidence.blocks)) return null;
  return mapQuad(startAtTopLeft(corners), ({ x, y }) => ({ x: x / width, y: y / height }));
}

function getZoomRegion(corners: Quad): Frame {
  const bounds = getBoundingFrame(corners);
  const left = Math.max(0, bounds.left - ZOOM_PADDING * bounds.width);
  const top = Math.max(0, bounds.top - ZOOM_PADDING * bounds.height);
  const right = Math.min(1, bounds.left + (1 + ZOOM_PADDING) * bounds.width);
  const bottom = Math.min(1, bounds.top + (1 + ZOOM_PADDING) * bounds.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** Fractions of the photo, clockwise from the top left. Null means: keep the whole image. */
export function findCorners(sampleRegion: SampleRegion): Quad | null {
  const corners = findCornersInSample(sampleRegion(WHOLE_REGION));
  if (!corners) return null;
  const region = getZoomRegion(corners);
  if (region.width * region.height > MAX_ZOOM_AREA_SHARE) return corners;
  const zoomedCorners = findCornersInSample(sampleRegion(region));
  if (!zoomedCorners) return corners;
  return mapQuad(zoomedCorners, ({ x, y }) => ({
    x: region.left + x * region.width,
    y: region.top + y * region.height,
  }));
}
