import type { AppDriver } from '@/dev/browser/appDriver';
import { getMarkerPoint } from '@/dev/browser/drawingDriver';
import { NAMED_POSITIONS } from '@/dev/simulation/devOptions';
import type { ScreenPoint } from '@/domain/geo/camera';
import { setUpBrowserApp } from '@/test/support/browserApp';
import { SAMPLE_PARK_DIRECTORY } from '@/test/support/samplePark';

const FRAME_COUNT = 10;

const openApp = setUpBrowserApp(SAMPLE_PARK_DIRECTORY);

async function openDrawRoute() {
  const app = await openApp({ position: NAMED_POSITIONS.Edale });
  await app.openScreen('DrawRoute', { center: NAMED_POSITIONS.Edale });

  return { app, start: await getUserPoint(app) };
}

async function getUserPoint(app: AppDriver): Promise<ScreenPoint> {
  await app.waitForRendering();

  return getMarkerPoint(app, 'Your position');
}

/** getFingers gives the fingers that are down at each fraction of the gesture, from 0 to 1. */
async function touchScreen(app: AppDriver, getFingers: (fraction: number) => ScreenPoint[]): Promise<void> {
  const session = await app.page.context().newCDPSession(app.page);
  let fingerCount = 0;

  for (let frame = 0; frame <= FRAME_COUNT; frame++) {
    const touchPoints = getFingers(frame / FRAME_COUNT).map((point, id) => ({ ...point, id }));
    const type = touchPoints.length > fingerCount ? 'touchStart' : 'touchMove';

    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    fingerCount = touchPoints.length;
  }

  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

it('pans with two fingers, and draws nothing although one of them landed first', async () => {
  const { app, start } = await openDrawRoute();

  await touchScreen(app, (fraction) =>
    (fraction < 0.2 ? [100] : [100, 180]).map((x) => ({ x, y: 200 + 200 * fraction })),
  );

  expect((await getUserPoint(app)).y - start.y).toBeGreaterThan(100);
  expect(await app.findControl('Undo').isDisabled()).toBe(true);
});

it('zooms in about the middle of a pinch', async () => {
  const { app, start } = await openDrawRoute();
  const pinchY = start.y - 50;

  await touchScreen(app, (fraction) =>
    [-1, 1].map((side) => ({ x: start.x + side * (30 + 90 * fraction), y: pinchY })),
  );

  expect((await getUserPoint(app)).y - pinchY).toBeGreaterThan(100);
});

it('adds no point for the second tap of a double tap on "Return to start"', async () => {
  const { app, start } = await openDrawRoute();
  await app.page.mouse.click(start.x, start.y);
  await app.page.mouse.click(start.x, start.y - 150);

  await app.findControl('Return to start').dblclick({ delay: 100 });
  await app.waitForRendering();

  expect(await getMarkerPoint(app, 'End of your route')).toEqual(await getMarkerPoint(app, 'Start of your route'));
});

it('pans with a pointer after "Move the map"', async () => {
  const { app, start } = await openDrawRoute();
  await app.pressControl('Move the map');

  await app.page.mouse.move(100, 200);
  await app.page.mouse.down();
  await app.page.mouse.move(100, 320, { steps: 4 });
  await app.page.mouse.up();

  expect((await getUserPoint(app)).y - start.y).toBeGreaterThan(100);
});
