import { getFrameCorners } from '../../model/geometry';
import { addCropMargin } from './crop-margin';

const PHOTO_SIZE = { width: 1000, height: 2000 };

function expectFrame(corners, expectedFrame) {
  const expected = getFrameCorners(expectedFrame).map(({ x, y }) => ({
    x: expect.closeTo(x, 5),
    y: expect.closeTo(y, 5),
  }));
  expect(corners).toEqual(expected);
}

test('adds 3% of the shortest side, in pixels, on every side', () => {
  const corners = getFrameCorners({ left: 0.25, top: 0.25, width: 0.5, height: 0.5 });
  expectFrame(addCropMargin(corners, PHOTO_SIZE), {
    left: 0.235,
    top: 0.2425,
    width: 0.53,
    height: 0.515,
  });
});

test("stops at the photo's border", () => {
  const corners = getFrameCorners({ left: 0.01, top: 0, width: 0.5, height: 1 });
  expectFrame(addCropMargin(corners, PHOTO_SIZE), { left: 0, top: 0, width: 0.525, height: 1 });
});
