import { panCamera, zoomCamera } from '@/components/draw/cameraMoves';
import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { getCoordinateAtScreenPoint, getScreenPoint, MAX_CAMERA_ZOOM, type MapCamera } from '@/domain/geo/camera';
import { createPoint } from '@/test/support/coordinates';

const SIZE = { width: 400, height: 600 };
const CAMERA: MapCamera = { center: createPoint(0, 0), zoom: 13, headingDeg: 0 };
const FINGER_POINT = { x: 100, y: 500 };
const TOUCHED_COORDINATE = getCoordinateAtScreenPoint(FINGER_POINT, CAMERA, SIZE);

it('keeps the touched point under the fingers during a pan', () => {
  const camera = panCamera(CAMERA, SIZE, { x: 30, y: -40 });

  expect(getScreenPoint(TOUCHED_COORDINATE, camera, SIZE)).toEqual({ x: expect.closeTo(130), y: expect.closeTo(460) });
});

it('stops a pan at the edge of the map', () => {
  expect(panCamera(CAMERA, SIZE, { x: 100_000, y: 0 }).center[0]).toBe(MAP_BOUNDS.west);
});

it('keeps the touched point under the fingers during a pinch', () => {
  const camera = zoomCamera(CAMERA, SIZE, 3, FINGER_POINT);

  expect(getScreenPoint(TOUCHED_COORDINATE, camera, SIZE)).toEqual({ x: expect.closeTo(100), y: expect.closeTo(500) });
});

it('stops a pinch at the closest zoom', () => {
  expect(zoomCamera(CAMERA, SIZE, 1000, FINGER_POINT).zoom).toBe(MAX_CAMERA_ZOOM);
});
