import { frameRectangle, getOpeningScale, zoomCamera } from './camera';

const viewport = { width: 400, height: 600 };

it('keeps the content under the anchor while zooming', () => {
  expect(zoomCamera({ x: 0, y: 0, scale: 1 }, { x: 100, y: 50 }, 2)).toEqual({
    x: -100,
    y: -50,
    scale: 2,
  });
});

it('limits the scale to MIN_SCALE', () => {
  expect(zoomCamera({ x: 0, y: 0, scale: 1 }, { x: 0, y: 0 }, 0.01).scale).toBe(0.25);
});

it('opens a tree that nearly fits at the scale that shows all of it', () => {
  expect(getOpeningScale({ width: 460, height: 400 }, viewport, 1)).toBe(0.8);
});

it('opens a wide tree at the scale that shows every generation', () => {
  expect(getOpeningScale({ width: 9000, height: 710 }, viewport, 1)).toBe(0.8);
});

it('opens a large tree at full scale', () => {
  expect(getOpeningScale({ width: 9000, height: 1200 }, viewport, 1)).toBe(1);
});

it('opens at a larger scale when the font scale is larger', () => {
  expect(getOpeningScale({ width: 9000, height: 1200 }, viewport, 1.4)).toBe(1.4);
});

it('centers the focused rectangle of a large tree', () => {
  const focus = { x: 2000, y: 500, width: 100, height: 100 };

  expect(frameRectangle(focus, { width: 9000, height: 1200 }, viewport, 1)).toEqual({
    x: -1850,
    y: -250,
    scale: 1,
  });
});
