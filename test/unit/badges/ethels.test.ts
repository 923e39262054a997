import { ETHELS } from '@/data/ethels';
import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { getGridPosition } from '@/domain/geo/nationalGrid';

describe('ETHELS', () => {
  it('has 95 distinct ids', () => {
    expect(new Set(ETHELS.map(({ id }) => id)).size).toBe(95);
  });

  it('has 95 distinct names', () => {
    expect(new Set(ETHELS.map(({ name }) => name)).size).toBe(95);
  });

  it('lies within the map', () => {
    expect(ETHELS.filter(({ point }) => !isWithinBounds(point, MAP_BOUNDS))).toEqual([]);
  });

  it('has each point within 5 m of its grid reference', () => {
    const errorsM = ETHELS.map(({ point, gridReference }) => {
      const [, easting, northing] = gridReference.split(' ').map(Number);
      const { eastingM, northingM } = getGridPosition(point);

      return Math.hypot((eastingM % 100_000) - easting, (northingM % 100_000) - northing);
    });

    expect(Math.max(...errorsM)).toBeLessThan(5);
  });
});
