import { clampTransform, zoomTransform } from './viewport';

const GEOMETRY = {
  contentSize: { width: 400, height: 2000 },
  viewportSize: { width: 400, height: 500 },
  maxScale: 3,
};

test('panning stops at the edge of the content', () => {
  expect(clampTransform({ x: 50, y: -9000, scale: 1 }, GEOMETRY)).toEqual({
    x: 0,
    y: -1500,
    scale: 1,
  });
});

test('zooming out stops with all content centered', () => {
  expect(clampTransform({ x: 0, y: -300, scale: 0 }, GEOMETRY)).toEqual({
    x: 150,
    y: 0,
    scale: 0.25,
  });
});

test('zooming keeps the content under the focus in place', () => {
  expect(zoomTransform({ x: 0, y: -100, scale: 1 }, 2, { x: 100, y: 200 }, GEOMETRY)).toEqual({
    x: -100,
    y: -400,
    scale: 2,
  });
});

test('zooming beyond the maximum scale moves nothing', () => {
  const transform = { x: -200, y: -700, scale: 3 };

  expect(zoomTransform(transform, 2, { x: 100, y: 200 }, GEOMETRY)).toEqual(transform);
});
