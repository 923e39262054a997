import { findNearbyCarParks, findRouteCarParks, getDirectionsUrl, selectMainCarParks } from '@/domain/walks/parking';
import { createPoint } from '@/test/support/coordinates';
import { createCarPark } from '@/test/support/routes';

const LINEAR_ENDS = { startPt: createPoint(0, 0), endPt: createPoint(5000, 0) };

describe('findNearbyCarParks', () => {
  it('finds only the car parks within 400 m', () => {
    const inside = createCarPark(399, 0);

    expect(findNearbyCarParks(createPoint(0, 0), [inside, createCarPark(0, 401)])).toMatchObject([{ carPark: inside }]);
  });

  it('lists the nearest first', () => {
    const nearby = findNearbyCarParks(createPoint(0, 0), [createCarPark(300, 0), createCarPark(0, -100)]);

    expect(nearby.map(({ distanceM }) => Math.round(distanceM))).toEqual([100, 300]);
  });
});

describe('findRouteCarParks', () => {
  it('lists the car parks at the start before those at the finish', () => {
    const carParks = findRouteCarParks(LINEAR_ENDS, [createCarPark(5010, 0), createCarPark(300, 0)]);

    expect(carParks.map(({ routeEnd }) => routeEnd)).toEqual(['start', 'finish']);
  });

  it('lists a car park near both ends once', () => {
    const circularEnds = { startPt: createPoint(0, 0), endPt: createPoint(20, 0) };

    expect(findRouteCarParks(circularEnds, [createCarPark(100, 0)])).toMatchObject([{ routeEnd: 'start' }]);
  });
});

describe('selectMainCarParks', () => {
  it('keeps the nearest at each end and those of a named operator', () => {
    const mainCarParks = [createCarPark(50, 0), createCarPark(300, 0, { operator: 'NT' }), createCarPark(5100, 0)];
    const routeCarParks = findRouteCarParks(LINEAR_ENDS, [
      ...mainCarParks,
      createCarPark(90, 0),
      createCarPark(5200, 0),
    ]);

    expect(selectMainCarParks(routeCarParks).map(({ carPark }) => carPark)).toEqual(mainCarParks);
  });
});

describe('getDirectionsUrl', () => {
  it('asks Apple Maps for driving directions, latitude first', () => {
    expect(getDirectionsUrl([-1.7776, 53.3437])).toBe('http://maps.apple.com/?daddr=53.3437,-1.7776&dirflg=d');
  });
});
