import { calculateFramingBox } from '../../../src/modules/geometry/framingBox';
import {
  mapImageFrameToView,
  mapViewFrameToImage,
} from '../../../src/modules/geometry/coverMapping';
import {
  getDistance,
  getOverlapRatio,
} from '../../../src/modules/geometry/frames';

const createSquare = (left, top, size) => ({
  left,
  top,
  width: size,
  height: size,
});

test.each([
  ['disjoint', createSquare(13, 14, 10), 5, 0],
  ['touching', createSquare(10, 0, 10), 0, 0],
  ['intersecting', createSquare(5, 5, 10), 0, 0.25],
  ['enclosing', createSquare(-5, -5, 30), 0, 1],
])('measures a %s frame', (_, other, distance, overlapRatio) => {
  const frame = createSquare(0, 0, 10);
  expect(getDistance(frame, other)).toBe(distance);
  expect(getOverlapRatio(frame, other)).toBe(overlapRatio);
});

test.each([
  ['sides', { width: 400, height: 800 }, createSquare(-50, 100, 50)],
  ['top and bottom', { width: 600, height: 400 }, createSquare(50, -100, 50)],
])('maps a view that crops the %s of the image', (_, viewSize, viewFrame) => {
  const imageSize = { width: 1200, height: 1600 };
  const imageFrame = createSquare(100, 200, 100);
  expect(mapImageFrameToView(imageFrame, imageSize, viewSize)).toEqual(
    viewFrame,
  );
  expect(mapViewFrameToImage(viewFrame, imageSize, viewSize)).toEqual(
    imageFrame,
  );
});

test('the framing box clears the top bar of a 320 × 568 display', () => {
  expect(
    calculateFramingBox({ width: 320, height: 568 }).top,
  ).toBeGreaterThanOrEqual(132);
});
