import { fireEvent, screen } from '@testing-library/react-native';

import { ETHELS } from '@/data/ethels';
import type { Coordinate } from '@/domain/geo/types';
import { SUMMITS_DATASET, WALKS_DATASET } from '@/services/parkDatasets';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';

import { createPoint } from './coordinates';
import { pressControl, renderApp, settleApp } from './renderApp';
import { createWalkFrom } from './routes';

export const WALKS = [
  createWalkFrom('Moor', 0, 2000, {
    nearNTParking: true,
    ascentM: 100,
    stiles: 2,
    gates: 1,
    summitIds: [ETHELS[0].id],
  }),
  createWalkFrom('Dale', 0, 0, { passesPub: true }),
  createWalkFrom('Wood', 0, 1000, { passesPub: true, circular: true }),
  createWalkFrom('Edge', 0, 30),
];

export function createServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const parkFiles = createFakeParkFiles({ [WALKS_DATASET.fileName]: WALKS, [SUMMITS_DATASET.fileName]: ETHELS });

  return { ...createFakeServices(parkFiles), ...overrides };
}

export function moveMap(center: Coordinate, zoom: number): Promise<void> {
  return settleApp(() =>
    fireEvent(screen.getByTestId('map-view'), 'cameraChange', { center, zoom, headingDeg: 0 }, true),
  );
}

export function tapMap(point: Coordinate): Promise<void> {
  return settleApp(() => fireEvent(screen.getByTestId('map-view'), 'press', point));
}

export function emitFix(services: FakeServices, point: Coordinate): Promise<void> {
  return settleApp(() => services.location.emitFix({ point, accuracyM: 5, timestampMs: services.clock.getTimeMs() }));
}

export function typeSearch(text: string): Promise<void> {
  return settleApp(() => fireEvent.changeText(screen.getByRole('searchbox'), text));
}

/** Shows every start of WALKS as its own mark. */
export async function renderMap(services = createServices()) {
  const stores = await renderApp(services);
  await moveMap(createPoint(0, 0), 12);

  return stores;
}

/** The user is 500 m south of the nearest start. */
export async function renderList(services = createServices()) {
  const stores = await renderApp(services);
  await emitFix(services, createPoint(0, -500));
  await pressControl('List');

  return stores;
}

export function getRowNames(): string[] {
  return screen.queryAllByTestId('walk-name').map((name) => name.props.children);
}
