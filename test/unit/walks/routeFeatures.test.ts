import { createIndexedLine } from '@/domain/geo/indexedLine';
import type { Feature } from '@/domain/park/types';
import { collapseGateRuns, findRouteFeatures } from '@/domain/walks/routeFeatures';
import { createPoints } from '@/test/support/coordinates';
import { createFeature } from '@/test/support/routes';

const STRAIGHT_LINE = createIndexedLine(createPoints([0, 0], [1000, 0]));

describe('findRouteFeatures', () => {
  it.each<[Feature['kind'], number]>([
    ['stile', 5],
    ['gate', 5],
    ['pub', 100],
  ])('finds a %s only within %i m of the line', (kind, radiusM) => {
    const inside = createFeature(kind, 300, radiusM - 0.1);
    const outside = createFeature(kind, 600, radiusM + 0.1);

    expect(findRouteFeatures(STRAIGHT_LINE, [inside, outside])).toMatchObject([{ feature: inside }]);
  });

  it('lists features in walking order, with their distance along the line', () => {
    const features = [createFeature('pub', 900, 50), createFeature('gate', 100, 0), createFeature('stile', 500, 0)];

    const distancesM = findRouteFeatures(STRAIGHT_LINE, features).map(({ distanceAlongM }) => distanceAlongM);

    expect(distancesM.map(Math.round)).toEqual([100, 500, 900]);
  });

  it('lists a feature that is passed twice once, at its first pass', () => {
    const outAndBack = createIndexedLine(createPoints([0, 0], [1000, 0], [0, 2]));

    const routeFeatures = findRouteFeatures(outAndBack, [createFeature('gate', 200, 2)]);

    expect(routeFeatures).toMatchObject([{ distanceAlongM: expect.closeTo(200, 0) }]);
  });

  it('positions a pub at the nearest point of its pass', () => {
    const line = createIndexedLine(createPoints([0, 0], [450, 0], [550, 0], [1000, 0]));

    const [pub] = findRouteFeatures(line, [createFeature('pub', 500, 30)]);

    expect(pub).toMatchObject({ distanceAlongM: expect.closeTo(500, 0), distanceFromLineM: expect.closeTo(30, 0) });
  });
});

describe('collapseGateRuns', () => {
  it('merges consecutive gates and nothing else', () => {
    const kinds: Feature['kind'][] = ['gate', 'gate', 'gate', 'stile', 'stile', 'gate', 'pub', 'gate', 'gate'];
    const features = kinds.map((kind, index) => createFeature(kind, index * 100, 0));

    const runs = collapseGateRuns(findRouteFeatures(STRAIGHT_LINE, features));

    expect(runs.map(({ first, featureCount }) => `${featureCount} ${first.feature.kind}`).join(', ')).toBe(
      '3 gate, 1 stile, 1 stile, 1 gate, 1 pub, 2 gate',
    );
  });
});
