import fc from 'fast-check';

import { getBounds } from '@/domain/geo/bounds';
import { fitCameraToBounds, getCoordinateAtScreenPoint, getMetresPerPoint, getScreenPoint } from '@/domain/geo/camera';
import { createPoint, createPoints } from '@/test/support/coordinates';

const SIZE = { width: 400, height: 800 };
const CAMERA = { center: createPoint(0, 0), zoom: 13, headingDeg: 0 };

it('shows about 5.7 m a point at zoom 13', () => {
  expect(getMetresPerPoint(CAMERA)).toBeCloseTo(5.7, 1);
});

it('puts east at the top of the screen when the heading is 90°', () => {
  const screenPoint = getScreenPoint(createPoint(571, 0), { ...CAMERA, headingDeg: 90 }, SIZE);

  expect(screenPoint).toEqual({ x: expect.closeTo(200, 0), y: expect.closeTo(300, 0) });
});

it('converts a screen point to a coordinate and back', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.nat(800), fc.nat(359), (x, y, headingDeg) => {
      const camera = { ...CAMERA, headingDeg };

      const screenPoint = getScreenPoint(getCoordinateAtScreenPoint({ x, y }, camera, SIZE), camera, SIZE);

      expect(screenPoint).toEqual({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
    }),
    { seed: 1 },
  );
});

it('fits bounds between the insets', () => {
  const [southEnd, northEnd] = createPoints([0, 0], [0, 5000]);

  const camera = fitCameraToBounds(getBounds([southEnd, northEnd]), SIZE, { top: 100, right: 0, bottom: 400, left: 0 });

  expect(getScreenPoint(northEnd, camera, SIZE).y).toBeCloseTo(100, 1);
  expect(getScreenPoint(southEnd, camera, SIZE).y).toBeCloseTo(400, 1);
});
