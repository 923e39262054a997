import { createLineString } from '@/domain/geo/line';
import { validateRouteName } from '@/domain/walks/routeName';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { launchStores } from '@/test/fakes/launchStores';
import { createPoints } from '@/test/support/coordinates';

function createLine(lengthM: number) {
  return { geometry: createLineString(createPoints([0, 0], [lengthM, 0])), offPathRanges: [] };
}

async function launchWithSavedRoute() {
  const services = createFakeServices();
  const stores = await launchStores(services);
  const route = await stores.userRoutes
    .getState()
    .saveRoute({ name: ' Ridge loop ', source: 'drawn', line: createLine(1000) });

  return { services, route, ...stores };
}

it('has a saved route, with its trimmed name, after a relaunch', async () => {
  const { services, route } = await launchWithSavedRoute();

  const { userRoutes } = await launchStores({ ...createFakeServices(), storage: services.storage });

  expect(userRoutes.getState().routes).toEqual([{ ...route, name: 'Ridge loop' }]);
});

it('replaces an edited route and keeps its creation time', async () => {
  const { services, route, userRoutes } = await launchWithSavedRoute();
  services.clock.advanceTime(60_000);

  await userRoutes.getState().saveRoute({ id: route.id, name: route.name, source: 'drawn', line: createLine(2000) });

  expect(userRoutes.getState().routes).toMatchObject([{ id: route.id, lengthM: 2000, createdAt: route.createdAt }]);
});

it('keeps a route in memory when its write fails', async () => {
  const { services, route, userRoutes } = await launchWithSavedRoute();
  services.storage.shouldFailWrite = () => true;

  await userRoutes.getState().renameRoute(route.id, 'Sunday loop');

  expect(userRoutes.getState().routes).toMatchObject([{ name: 'Sunday loop' }]);
});

it('leaves the walk in progress alone when its route is deleted', async () => {
  const { route, userRoutes, session } = await launchWithSavedRoute();
  await session.getState().startWalk(route);

  await userRoutes.getState().deleteRoute(route.id);

  expect(session.getState().activeWalk?.route.geometry).toEqual(route.geometry);
});

it('leaves the workout in Health when its route is deleted', async () => {
  const { services, route, userRoutes, session, health } = await launchWithSavedRoute();
  await session.getState().startWalk(route);
  services.clock.advanceTime(3_600_000);
  await session.getState().endWalk();

  await userRoutes.getState().deleteRoute(route.id);

  await health.getState().syncHealth();
  expect(services.healthStore.workouts).toHaveLength(1);
});

it.each([
  ['white space', ' \n ', false],
  ['60 characters between spaces', ` ${'a'.repeat(60)} `, true],
  ['61 characters', 'a'.repeat(61), false],
  ['60 emoji', '🥾'.repeat(60), true],
])('validates a name of %s', (_description, name, isValid) => {
  expect(validateRouteName(name).ok).toBe(isValid);
});
