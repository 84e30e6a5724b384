import { getBoundsAround } from './geometry';
import { createProjection, zoomBounds } from './mapProjection';

const CENTER = { lat: 60, lon: 10 };
const BOUNDS = getBoundsAround(CENTER, 100);
const FRAME = { x: 0, y: 0, width: 400, height: 200 };

test('fits the bounds to the shorter side of the frame', () => {
  const corner = createProjection(BOUNDS, FRAME).convertToPixels({
    lat: BOUNDS.north,
    lon: BOUNDS.east,
  });

  expect(corner).toEqual({ x: expect.closeTo(300), y: expect.closeTo(0) });
});

test('converts pixels back to the same position', () => {
  const { convertToPixels, convertToPosition } = createProjection(BOUNDS, FRAME);

  const position = convertToPosition(convertToPixels({ lat: 60.0004, lon: 9.999 }));

  expect(position).toEqual({ lat: expect.closeTo(60.0004, 8), lon: expect.closeTo(9.999, 8) });
});

test('keeps the focus of a zoom at the same pixel', () => {
  const focus = createProjection(BOUNDS, FRAME).convertToPosition({ x: 250, y: 40 });

  const point = createProjection(zoomBounds(BOUNDS, 2, focus), FRAME).convertToPixels(focus);

  expect(point).toEqual({ x: expect.closeTo(250), y: expect.closeTo(40) });
});

test('stops zooming in at a span of 20 m', () => {
  expect(createProjection(zoomBounds(BOUNDS, 1000, CENTER), FRAME).pixelsPerMeter).toBeCloseTo(10);
});
