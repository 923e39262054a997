import fc from 'fast-check';

import { createIndexedLine, findNearestProjection, findProjections } from '@/domain/geo/indexedLine';
import { createPoint, createPoints } from '@/test/support/coordinates';

const pointArbitrary = fc.tuple(fc.nat(2000), fc.nat(2000)).map(([eastM, northM]) => createPoint(eastM, northM));

it('projects a point onto the middle of a segment', () => {
  const line = createIndexedLine(createPoints([0, 0], [1000, 0]));

  const projection = findNearestProjection(line, createPoint(400, 30));

  expect(projection).toMatchObject({
    distanceAlongM: expect.closeTo(400, 0),
    distanceFromLineM: expect.closeTo(30, 0),
  });
});

it('finds both passes of an out-and-back line', () => {
  const line = createIndexedLine(createPoints([0, 0], [1000, 0], [0, 0]));

  const projections = findProjections(line, createPoint(400, 10), 40);

  expect(new Set(projections.map(({ distanceAlongM }) => Math.round(distanceAlongM)))).toEqual(new Set([400, 1600]));
});

it('finds the same nearest distance as a scan of every segment', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 2, maxLength: 40 }), pointArbitrary, (coordinates, point) => {
      const line = createIndexedLine(coordinates);
      const distancesM = findProjections(line, point, 10_000).map(({ distanceFromLineM }) => distanceFromLineM);

      expect(findNearestProjection(line, point).distanceFromLineM).toBe(Math.min(...distancesM));
    }),
    { seed: 1 },
  );
});
