import { getFrameCorners } from './geometry';
import { isConvexClockwise, measureOverlap } from './polygon';

const createSquare = (left, side) => getFrameCorners({ left, top: 0, width: side, height: side });

test.each([
  ['equal to the paper', createSquare(0, 10), { iou: 1, lostShare: 0 }],
  ['around the paper', createSquare(0, 20), { iou: 0.25, lostShare: 0 }],
  ['over half of the paper', createSquare(5, 10), { iou: 1 / 3, lostShare: 0.5 }],
  ['beside the paper', createSquare(30, 10), { iou: 0, lostShare: 1 }],
])('measures the overlap of a crop %s', (_, crop, expected) => {
  expect(measureOverlap(createSquare(0, 10), crop)).toEqual(expected);
});

test('a quad whose sides cross is not convex', () => {
  const [topLeft, topRight, bottomRight, bottomLeft] = createSquare(0, 10);
  expect(isConvexClockwise([topLeft, topRight, bottomLeft, bottomRight])).toBe(false);
});
