import { createPointIndex } from '@/domain/geo/pointIndex';
import { createPoint } from '@/test/support/coordinates';

const items = [300, 100, 200].map((eastM) => ({ eastM, point: createPoint(eastM, 0) }));

it('lists the items within a radius, nearest first', () => {
  expect(createPointIndex(items).findWithin(createPoint(0, 0), 250)).toEqual([items[1], items[2]]);
});

it('finds the nearest eligible item', () => {
  expect(createPointIndex(items).findNearest(createPoint(0, 0), 500, (item) => item.eastM > 100)).toBe(items[2]);
});

it('finds nothing among no items', () => {
  expect(createPointIndex([]).findNearest(createPoint(0, 0), Infinity)).toBeUndefined();
});
