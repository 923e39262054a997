import { formatGridReference, getCoordinateFromGrid } from '@/domain/geo/nationalGrid';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

/** Published by the Database of British and Irish Hills as SK 08484 87560. */
const KINDER_SCOUT: Coordinate = [-1.87391, 53.384808];

it('truncates a grid reference to six figures', () => {
  expect(formatGridReference(KINDER_SCOUT, 6)).toBe('SK 084 875');
});

it('converts a grid position to within 5 m of its published coordinate', () => {
  expect(getDistanceM(getCoordinateFromGrid({ eastingM: 408_484, northingM: 387_560 }), KINDER_SCOUT)).toBeLessThan(5);
});

it('gives no grid reference outside Great Britain', () => {
  expect(formatGridReference([0, 0], 6)).toBeNull();
});

it.each<Coordinate>([
  [-7.5, 49.95],
  [-2, 49.95],
  [1.8, 49.95],
  [-7.5, 60.9],
])('gives a grid reference at the edge of the grid (%d, %d)', (...point) => {
  expect(formatGridReference(point, 6)).toMatch(/^[A-Z]{2} \d{3} \d{3}$/);
});
