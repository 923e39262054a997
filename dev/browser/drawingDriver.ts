import { DRAWING_ZOOM } from '@/components/draw/cameraMoves';
import { getScreenPoint, type ScreenPoint } from '@/domain/geo/camera';
import type { Coordinate } from '@/domain/geo/types';

import type { AppDriver } from './appDriver';

/* Pointer input for the Draw Route screen, at the zoom that it opens at, with the user's position on the map. */

/** The middle of the topmost map marker with the given accessible name. */
export async function getMarkerPoint(app: AppDriver, name: string): Promise<ScreenPoint> {
  const box = await app.page.getByRole('img', { name }).last().boundingBox();
  if (!box) throw new Error(`The marker "${name}" is not visible`);

  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags through points, or taps a single one. beforeRelease runs while the pointer is still down. */
export async function drawStroke(
  app: AppDriver,
  points: Coordinate[],
  beforeRelease?: () => Promise<void>,
): Promise<void> {
  const userPoint = await app.runInApp(({ stores }) => stores.position.getState().fix?.point);
  if (!userPoint) throw new Error('The simulated phone has no position to locate points from');

  await app.waitForRendering();
  const origin = await getMarkerPoint(app, 'Your position');
  const camera = { center: userPoint, zoom: DRAWING_ZOOM, headingDeg: 0 };
  const [start, ...rest] = points.map((point) =>
    getScreenPoint(point, camera, { width: 2 * origin.x, height: 2 * origin.y }),
  );

  await app.page.mouse.move(start.x, start.y);
  await app.page.mouse.down();
  for (const { x, y } of rest) await app.page.mouse.move(x, y, { steps: 2 });
  await beforeRelease?.();
  await app.page.mouse.up();
}
