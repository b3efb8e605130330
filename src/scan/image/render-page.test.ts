import { readFileSync } from 'node:fs';
import {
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
