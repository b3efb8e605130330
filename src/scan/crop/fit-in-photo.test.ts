import fc from 'fast-check';
import { getShapeCorners, SCENE_SIZE } from '../../../test/fixtures/scenes';
import { fitInPhoto } from './fit-in-photo';
import {
  clipPolygon,
  getImageCorners,
  isConvexClockwise,
  measureOverlap,
} from '../../model/polygon';

const rectangles = fc
  .record({
    left: fc.integer({ min: 0, max: 300 }),
    top: fc.integer({ min: 0, max: 300 }),
    width: fc.integer({ min: 100, max: 500 }),
    height: fc.integer({ min: 200, max: 900 }),
    degrees: fc.integer({ min: -180, max: 180 }),
  })
  .map(getShapeCorners);

test('leaves a quad that is inside the photo unchanged', () => {
  const corners = getShapeCorners({ left: 200, top: 200, width: 200, height: 400, degrees: 30 });
  expect(measureOverlap(corners, fitInPhoto(corners, SCENE_SIZE)).iou).toBeCloseTo(1, 5);
});

test('returns corners inside the photo', () => {
  const isInside = ({ x, y }) =>
    x >= 0 && y >= 0 && x <= SCENE_SIZE.width && y <= SCENE_SIZE.height;
  fc.assert(fc.property(rectangles, (corners) => fitInPhoto(corners, SCENE_SIZE).every(isInside)));
});

test('returns a convex clockwise quad', () => {
  fc.assert(
    fc.property(rectangles, (corners) => isConvexClockwise(fitInPhoto(corners, SCENE_SIZE))),
  );
});

test('covers the visible part of the quad', () => {
  fc.assert(
    fc.property(rectangles, (corners) => {
      const visiblePart = clipPolygon(corners, getImageCorners(SCENE_SIZE));
      expect(measureOverlap(visiblePart, fitInPhoto(corners, SCENE_SIZE)).lostShare).toBeLessThan(
        0.02,
      );
    }),
  );
});
