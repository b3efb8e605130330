import { readFileSync } from 'node:fs';
import {
  addExifOrientation,
  encodeBlankPhoto,
  encodeMarkedPhoto,
  findMarkerRotation,
  getSamplePath,
  readBrightness,
} from '../../../test/fixtures/photos';
import { loadNodeSkia } from '../../../test/stand-ins/skia';
import { getFrameCorners } from '../../model/geometry';
import { createStraighteningMatrix } from './perspective';
import { renderPage, renderRotatedPage, renderWholePhoto, rotateOcrCopy } from './render-page';

let skia;

beforeEach(async () => {
  skia = await loadNodeSkia();
});

/** Returns the set of the images and surfaces that `skia` has made and that are not disposed of. */
function trackLiveObjects() {
  const liveObjects = new Set();
  function trackFactory(factory, methodName) {
    const create = factory[methodName].bind(factory);
    factory[methodName] = (...parameters) => {
      const object = create(...parameters);
      const dispose = object.dispose.bind(object);
      liveObjects.add(object);
      object.dispose = () => {
        liveObjects.delete(object);
        dispose();
      };
      if (object.makeImageSnapshot) trackFactory(object, 'makeImageSnapshot');
      return object;
    };
  }
  trackFactory(skia.Skia.Image, 'MakeImageFromEncoded');
  trackFactory(skia.Skia.Surface, 'Make');
  return liveObjects;
}

test('the straightening matrix maps a trapezoid onto the corners of the page', () => {
  const corners = [
    { x: 130, y: 40 },
    { x: 420, y: 75 },
    { x: 510, y: 880 },
    { x: 20, y: 790 },
  ];
  const size = { width: 500, height: 800 };

  const matrix = createStraighteningMatrix(corners, size);

  const mappedCorners = corners.map(({ x, y }) => {
    const [mappedX, mappedY, divisor] = [0, 3, 6].map(
      (offset) => matrix[offset] * x + matrix[offset + 1] * y + matrix[offset + 2],
    );
    return { x: expect.closeTo(mappedX / divisor), y: expect.closeTo(mappedY / divisor) };
  });
  expect(getFrameCorners({ left: 0, top: 0, ...size })).toEqual(mappedCorners);
});

test.each(['hardware', 'cafe', 'stationery', 'fuel'])(
  'the tilted %s sample is straightened, with paper near each corner',
  async (sampleName) => {
    const { storedCopy } = await renderPage(skia, readFileSync(getSamplePath(sampleName)));

    const points = getFrameCorners({ left: 0.08, top: 0.06, width: 0.84, height: 0.88 });
    expect(Math.min(...readBrightness(skia, storedCopy.jpeg, points))).toBeGreaterThan(190);
  },
);

test.each([0, 1, 2, 3])('%i quarter turns rotate the page clockwise', async (quarterTurns) => {
  const { storedCopy } = await renderRotatedPage(skia, encodeMarkedPhoto(skia), quarterTurns);

  expect(findMarkerRotation(skia, storedCopy.jpeg)).toBe(quarterTurns);
});

describe.each([
  [6, 1],
  [3, 2],
  [8, 3],
])('with EXIF orientation %i', (orientation, quarterTurns) => {
  async function encodeTaggedPhoto(uprightBytes) {
    const { ocrCopy } = await renderRotatedPage(skia, uprightBytes, 4 - quarterTurns);
    return addExifOrientation(ocrCopy.jpeg, orientation);
  }

  test('the page is upright', async () => {
    const { storedCopy } = await renderPage(skia, await encodeTaggedPhoto(encodeMarkedPhoto(skia)));

    expect(findMarkerRotation(skia, storedCopy.jpeg)).toBe(0);
  });

  test('a requested crop is in fractions of the upright photo', async () => {
    const photoBytes = await encodeTaggedPhoto(encodeMarkedPhoto(skia));
    const corners = getFrameCorners({ left: 0, top: 0, width: 0.5, height: 0.5 });

    const { storedCopy } = await renderPage(skia, photoBytes, { corners, quarterTurns: 0 });

    expect(storedCopy).toMatchObject({ width: 150, height: 200 });
    expect(readBrightness(skia, storedCopy.jpeg, [{ x: 0.5, y: 0.5 }])[0]).toBeLessThan(50);
  });

  test('the detected crop is that of the upright photo', async () => {
    const uprightBytes = readFileSync(getSamplePath('cafe'));
    const expectedCorners = (await renderPage(skia, uprightBytes)).crop.corners;

    const { crop } = await renderPage(skia, await encodeTaggedPhoto(uprightBytes));

    expect(crop.corners).toEqual(
      expectedCorners.map(({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) })),
    );
  });
});

test('a transparent PNG gets a white background', async () => {
  const png = encodeBlankPhoto(skia, { color: 'transparent', format: 'PNG' });

  const { storedCopy } = await renderPage(skia, png);

  expect(readBrightness(skia, storedCopy.jpeg, [{ x: 0.5, y: 0.5 }])).toEqual([255]);
});

test.each([
  [1, 1],
  [1, 3000],
  [3000, 2],
])('a %ix%i image is rendered', async (width, height) => {
  const { ocrCopy } = await renderPage(skia, encodeBlankPhoto(skia, { width, height }));

  expect(ocrCopy).toMatchObject({ width, height });
});

test('renderPage decodes the photo once', async () => {
  const decode = jest.spyOn(skia.Skia.Image, 'MakeImageFromEncoded');

  await renderPage(skia, readFileSync(getSamplePath('cafe')));

  expect(decode).toHaveBeenCalledTimes(1);
});

test('rendering disposes of every image and surface', async () => {
  const photoBytes = readFileSync(getSamplePath('cafe'));
  const liveObjects = trackLiveObjects();

  const { ocrCopy } = await renderPage(skia, photoBytes);
  await rotateOcrCopy(skia, ocrCopy, 1);
  await renderWholePhoto(skia, photoBytes, 100);

  expect(liveObjects.size).toBe(0);
});
