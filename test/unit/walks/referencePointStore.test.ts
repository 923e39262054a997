import { FIXED_PLACES } from '@/dev/standIns/fixedPlaceSearch';
import { selectReferencePoint } from '@/store/referencePointStore';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { launchStores } from '@/test/fakes/launchStores';
import { createPoint } from '@/test/support/coordinates';
import { flushPromises } from '@/test/support/flushPromises';

async function launchApp() {
  const services = createFakeServices();
  const stores = await launchStores(services);

  return {
    services,
    stores,
    actions: stores.referencePoint.getState(),
    getReferencePoint: () => selectReferencePoint(stores.referencePoint.getState()),
    emitFix: (northM: number) =>
      services.location.emitFix({ point: createPoint(0, northM), accuracyM: 5, timestampMs: 0 }),
  };
}

describe('the reference point', () => {
  it('is the map centre until there is a fix', async () => {
    const { actions, getReferencePoint } = await launchApp();

    actions.setMapCenter(createPoint(10, 20));

    expect(getReferencePoint()).toEqual({ kind: 'mapCenter', point: createPoint(10, 20) });
  });

  it('is the position once there is a fix', async () => {
    const { emitFix, getReferencePoint } = await launchApp();

    emitFix(0);

    expect(getReferencePoint()).toEqual({ kind: 'position', point: createPoint(0, 0) });
  });

  it('keeps its identity while the position moves less than 200 m', async () => {
    const { emitFix, getReferencePoint } = await launchApp();
    emitFix(0);
    const initialPoint = getReferencePoint();

    emitFix(199);

    expect(getReferencePoint()).toBe(initialPoint);
  });

  it('follows small moves once they add up to 200 m', async () => {
    const { emitFix, getReferencePoint } = await launchApp();

    [0, 110, 220].forEach(emitFix);

    expect(getReferencePoint().point).toEqual(createPoint(0, 220));
  });

  it('prefers a searched place to the position', async () => {
    const { actions, emitFix, getReferencePoint } = await launchApp();

    actions.setReferencePlace(FIXED_PLACES[0]);
    emitFix(0);

    expect(getReferencePoint()).toMatchObject({ kind: 'place', name: 'Castleton' });
  });

  it('returns to the position when the pin is cleared', async () => {
    const { actions, emitFix, getReferencePoint } = await launchApp();
    emitFix(0);
    actions.dropPin(createPoint(500, 500));

    actions.clearSelection();

    expect(getReferencePoint().kind).toBe('position');
  });

  it('stays at the position while the app is in the background', async () => {
    const { services, emitFix, getReferencePoint } = await launchApp();
    emitFix(0);

    services.lifecycle.setForeground(false);
    await flushPromises();

    expect(getReferencePoint().kind).toBe('position');
  });

  it('returns to the map centre when location permission is withdrawn', async () => {
    const { services, stores, emitFix, getReferencePoint } = await launchApp();
    emitFix(0);

    services.location.permission = 'denied';
    await stores.position.getState().refreshPermission();

    expect(getReferencePoint().kind).toBe('mapCenter');
  });
});
