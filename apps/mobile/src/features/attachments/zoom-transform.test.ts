import {
  constrainTransform,
  fitSize,
  getSwipeDirection,
  MAX_SCALE,
  zoomAroundPoint,
} from './zoom-transform';

const viewport = { width: 400, height: 800 };

it('fits a landscape image to the width of a portrait viewport', () => {
  expect(fitSize({ width: 1600, height: 1200 }, viewport)).toEqual({ width: 400, height: 300 });
});

it('keeps the focused point in position while zooming', () => {
  const transform = zoomAroundPoint({ scale: 1, x: 0, y: 0 }, 2, { x: 100, y: -50 });

  expect(transform).toEqual({ scale: 2, x: -100, y: 50 });
});

it('stops at MAX_SCALE', () => {
  expect(zoomAroundPoint({ scale: 1, x: 0, y: 0 }, 50, { x: 0, y: 0 }).scale).toBe(MAX_SCALE);
});

it('stops a pan at the edge of the image, and centers an axis that the image does not fill', () => {
  const content = { width: 400, height: 300 };

  const transform = constrainTransform({ scale: 2, x: 500, y: 90 }, content, viewport);

  expect(transform).toEqual({ scale: 2, x: 200, y: 0 });
});

it.each([
  [1, { x: -100, y: 10 }, 'next'],
  [1, { x: 100, y: 10 }, 'previous'],
  [1, { x: 30, y: 0 }, null],
  [1, { x: 100, y: 200 }, null],
  [2, { x: -100, y: 0 }, null],
])('maps a drag at scale %i by %o to direction %s', (scale, translation, expectedDirection) => {
  expect(getSwipeDirection(scale, translation)).toBe(expectedDirection);
});
