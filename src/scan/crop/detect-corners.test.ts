import fc from 'fast-check';
import { drawScene, getShapeCorners, SCENE_SIZE } from '../../../test/fixtures/scenes';
import { loadNodeSkia } from '../../../test/stand-ins/skia';
import { getDistance, mapQuad, scalePoint } from '../../model/geometry';
import { drawImage } from '../image/skia-images';
import { detectReceiptCorners } from './detect-corners';
import { clipPolygon, getImageCorners, measureOverlap } from '../../model/polygon';

const WOOD = '#6b4a2f';
const RECEIPT = {
  left: 150,
  top: 110,
  width: 300,
  height: 580,
  color: '#e9e7e0',
  inkColor: '#333',
};
const PAGE = { left: 0, top: 0, ...SCENE_SIZE, color: 'white', inkColor: 'black' };
const SCENE_CORNERS = getImageCorners(SCENE_SIZE);

let skia;
beforeAll(async () => {
  skia = await loadNodeSkia();
});

function detectInScene(scene) {
  const photo = drawScene(skia, scene);
  const corners = detectReceiptCorners(skia, photo);
  photo.dispose();
  return corners && mapQuad(corners, (corner) => scalePoint(corner, SCENE_SIZE));
}

function measureCrop(corners, receipt) {
  const visiblePaper = clipPolygon(getShapeCorners(receipt), SCENE_CORNERS);
  return measureOverlap(visiblePaper, corners ?? SCENE_CORNERS);
}

function createStripes(color, degrees) {
  return Array.from({ length: 12 }, (_, index) => ({
    left: index * 70 - 1000,
    top: index * 70,
    width: 2000,
    height: 30,
    color,
    degrees,
  }));
}

describe('crops tightly', () => {
  test.each([0, 7, -25, 45, 90, 160])('a receipt rotated by %d°', (degrees) => {
    const receipt = { ...RECEIPT, top: 170, height: 460, degrees };
    const corners = detectInScene({ background: WOOD, shapes: [receipt] });
    expect(measureCrop(corners, receipt).iou).toBeGreaterThan(0.93);
  });

  test.each([
    ['is small in the frame', { left: 380, top: 500, width: 100, height: 190, degrees: 20 }],
    ['is long and narrow', { left: 240, top: 30, width: 110, height: 740, degrees: -3 }],
    ['runs out of the bottom of the frame', { top: 200, height: 900, degrees: 4 }],
    ['runs out of both ends of the frame', { top: -100, height: 1000, degrees: -5 }],
    ['has faded print', { inkColor: '#b5b3ad' }],
    ['is on yellow paper', { color: '#efe08a' }],
  ])('a receipt that %s', (_, changes) => {
    const receipt = { ...RECEIPT, ...changes };
    const corners = detectInScene({ background: WOOD, shapes: [receipt] });
    expect(measureCrop(corners, receipt).iou).toBeGreaterThan(0.9);
  });

  const outlineShadow = { left: 148, top: 108, width: 305, height: 585, color: '#00000038' };
  const tray = { left: 80, top: 50, width: 440, height: 700, color: '#1c1c1c' };
  const phoneShadow = {
    left: -200,
    top: 480,
    width: 1000,
    height: 600,
    color: '#10080070',
    degrees: 8,
  };
  const thumb = { left: 40, top: 520, width: 170, height: 70, color: '#d09a7c', degrees: -25 };

  test.each([
    [
      'on a table of its own colour',
      { background: RECEIPT.color, shapes: [outlineShadow, RECEIPT] },
    ],
    ['on a dark tray on a pale table', { background: '#d8d2c4', shapes: [tray, RECEIPT] }],
    ['half in shadow', { background: WOOD, shapes: [RECEIPT, phoneShadow] }],
    ['under a thumb', { background: WOOD, shapes: [RECEIPT, thumb] }],
    ['in a 12-megapixel photo', { background: WOOD, shapes: [RECEIPT], scale: 5 }],
  ])('a receipt %s', (_, scene) => {
    expect(measureCrop(detectInScene(scene), RECEIPT).iou).toBeGreaterThan(0.9);
  });
});

test('removes most of a checked tablecloth whose lines are parallel to the receipt', () => {
  const checks = [...createStripes('#c0202080', 0), ...createStripes('#c0202080', 90)];
  const corners = detectInScene({ background: '#ddd', shapes: [...checks, RECEIPT] });
  expect(measureCrop(corners, RECEIPT).iou).toBeGreaterThan(0.85);
});

describe('keeps in the crop', () => {
  test('a dark banner with the store name', () => {
    const banner = { left: 155, top: 120, width: 290, height: 70, color: '#222', inkColor: '#eee' };
    const corners = detectInScene({ background: WOOD, shapes: [RECEIPT, banner] });
    expect(measureCrop(corners, banner).lostShare).toBeCloseTo(0);
  });

  test('a card slip beside the receipt', () => {
    const slip = { ...RECEIPT, left: 380, top: 300, width: 180, height: 240 };
    const corners = detectInScene({ background: WOOD, shapes: [{ ...RECEIPT, left: 40 }, slip] });
    expect(measureCrop(corners, slip).lostShare).toBeLessThan(0.03);
  });

  test('the end of a receipt that bends sideways', () => {
    const straightPart = { ...RECEIPT, height: 400 };
    const bentEnd = { ...RECEIPT, left: 175, top: 470, height: 240, degrees: -14 };
    const corners = detectInScene({ background: WOOD, shapes: [straightPart, bentEnd] });
    expect(measureCrop(corners, bentEnd).lostShare).toBeLessThan(0.05);
  });

  test('the visible paper, at any position and angle', () => {
    const placements = fc.record({
      left: fc.integer({ min: 0, max: 300 }),
      top: fc.integer({ min: -100, max: 320 }),
      degrees: fc.integer({ min: -90, max: 90 }),
    });
    fc.assert(
      fc.property(placements, (placement) => {
        const receipt = { ...RECEIPT, ...placement };
        const corners = detectInScene({ background: WOOD, shapes: [receipt] });
        expect(measureCrop(corners, receipt).lostShare).toBeLessThan(0.03);
      }),
      { numRuns: 12 },
    );
  });
});

describe('keeps the whole image of', () => {
  const header = { ...PAGE, height: 130, color: '#635bff', inkColor: 'white' };
  const card = { ...PAGE, left: 60, top: 160, width: 480, height: 440 };

  test.each([
    ['a scan', 'white', [PAGE]],
    ['a scanned page with a receipt on it', 'white', [{ ...RECEIPT, color: '#f6f4ea' }]],
    ['a screenshot with a coloured header', 'white', [PAGE, header]],
    ['a screenshot with a blank bar at its foot', 'black', [{ ...PAGE, height: 700 }]],
    ['a screenshot of a card under a header', header.color, [header, card]],
    [
      'a screenshot in dark mode',
      'black',
      [
        { ...header, color: 'black' },
        { ...card, color: '#1c1c1e', inkColor: 'white' },
      ],
    ],
  ])('%s', (_, background, shapes) => {
    expect(detectInScene({ background, shapes, isNoiseFree: true })).toBeNull();
  });

  test('a photo that the paper fills', () => {
    expect(detectInScene({ background: WOOD, shapes: [{ ...PAGE, color: '#ccc' }] })).toBeNull();
  });

  test('an empty table', () => {
    expect(detectInScene({ background: WOOD, shapes: [] })).toBeNull();
  });

  test.each([
    [1, 1],
    [1, 4000],
    [4000, 3],
  ])('a blank image of %d×%d pixels', (width, height) => {
    const photo = drawImage(skia, { width, height }, () => {});
    expect(detectReceiptCorners(skia, photo)).toBeNull();
    photo.dispose();
  });
});

test('lists the corners clockwise from the top left', () => {
  const receipt = { ...RECEIPT, degrees: -12 };
  const corners = detectInScene({ background: WOOD, shapes: [receipt] });
  const errors = getShapeCorners(receipt).map((expected, index) =>
    getDistance(expected, corners[index]),
  );
  expect(Math.max(...errors)).toBeLessThan(8);
});
