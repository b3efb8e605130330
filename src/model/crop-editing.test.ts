import fc from 'fast-check';
import { getDisplayedCorners, moveCropCorner } from './crop-editing';
import { WHOLE_PHOTO_CORNERS } from './receipt-image';

const WHOLE_PHOTO = { corners: WHOLE_PHOTO_CORNERS, quarterTurns: 0 };

test.each([0, 1, 2, 3])(
  'after %i quarter turns, a corner is displayed at its target',
  (quarterTurns) => {
    const target = { x: 0.75, y: 0.125 };

    const crop = moveCropCorner({ ...WHOLE_PHOTO, quarterTurns }, 1, target);

    const [topLeft, , bottomRight, bottomLeft] = WHOLE_PHOTO_CORNERS;
    expect(getDisplayedCorners(crop)).toEqual([topLeft, target, bottomRight, bottomLeft]);
  },
);

test("after a quarter turn, the displayed top left is the photo's bottom left", () => {
  const crop = moveCropCorner({ ...WHOLE_PHOTO, quarterTurns: 1 }, 0, { x: 0.25, y: 0.125 });

  expect(crop.corners[3]).toEqual({ x: 0.125, y: 0.75 });
});

test('a corner stops at the border of the photo', () => {
  const crop = moveCropCorner(WHOLE_PHOTO, 0, { x: -3, y: 0.25 });

  expect(crop.corners[0]).toEqual({ x: 0, y: 0.25 });
});

test.each([
  ['onto its neighbour', { x: 1, y: 0 }],
  ['across the diagonal', { x: 0.7, y: 0.7 }],
])("a corner can't move %s", (_, target) => {
  expect(moveCropCorner(WHOLE_PHOTO, 0, target)).toBe(WHOLE_PHOTO);
});

test('the outline turns clockwise at every corner after any sequence of moves', () => {
  const fraction = fc.integer({ min: -20, max: 120 }).map((percentage) => percentage / 100);
  const move = fc.tuple(fc.nat(3), fc.record({ x: fraction, y: fraction }));
  fc.assert(
    fc.property(fc.array(move, { minLength: 10 }), (moves) => {
      let crop = WHOLE_PHOTO;
      for (const [cornerIndex, target] of moves) crop = moveCropCorner(crop, cornerIndex, target);

      for (const index of [0, 1, 2, 3]) {
        const [first, second, third] = [0, 1, 2].map((step) => crop.corners[(index + step) % 4]);
        const crossProduct =
          (second.x - first.x) * (third.y - second.y) - (second.y - first.y) * (third.x - second.x);
        expect(crossProduct).toBeGreaterThan(0);
      }
    }),
  );
});
