import fc from 'fast-check';

import { findMainLine } from '@/scripts/sources/osm/routeMainLine';
import { createPoint } from '@/test/support/coordinates';

/*
 *      s
 *      |
 *  p   q   r
 *  a   b   c   d   e   f          y   z
 */
// prettier-ignore
const OFFSETS_M = {
  a: [0, 0], b: [500, 0], c: [1000, 0], d: [1500, 0], e: [2000, 0], f: [2500, 0],
  p: [0, 200], q: [500, 200], r: [1000, 200], s: [500, 300], y: [9000, 0], z: [9500, 0],
};
const POINTS = new Map(Object.entries(OFFSETS_M).map(([name, [eastM, northM]]) => [name, createPoint(eastM, northM)]));

/** Each way, and the result, is a string of node names. */
function findLineNames(ways: string[]): string {
  const chains = ways.map((way) => ({
    nodeIds: [...way].map((name) => name.charCodeAt(0)),
    coordinates: [...way].map((name) => POINTS.get(name)!),
  }));
  const namesByPoint = new Map([...POINTS].map(([name, point]) => [point, name]));

  return findMainLine(chains)
    .map((point) => namesByPoint.get(point))
    .join('');
}

it('follows ordered members, whichever way each is drawn', () => {
  expect(findLineNames(['ba', 'bc', 'dc'])).toBe('abcd');
});

it('keeps a stretch that an ordered route walks twice', () => {
  expect(findLineNames(['ab', 'bcrqb', 'ab'])).toBe('abcrqba');
});

it('finds the same line in any order of members', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(['ab', 'cb', 'cd', 'fed'], { minLength: 4 }), (ways) => {
      expect(findLineNames(ways)).toMatch(/^(abcdef|fedcba)$/);
    }),
    { seed: 1 },
  );
});

it('leaves out a spur that has no role', () => {
  expect(findLineNames(['abcd', 'cr', 'def'])).toBe('abcdef');
});

it('takes the shorter of two alternatives', () => {
  expect(findLineNames(['abc', 'bqrc', 'cdef'])).toBe('abcdef');
});

it('bridges a missing member', () => {
  expect(findLineNames(['abc', 'def'])).toBe('abcdef');
});

it('leaves out a fragment more than 1 km away', () => {
  expect(findLineNames(['yz', 'abc'])).toBe('abc');
});

it('closes an unordered loop, without its spur', () => {
  const names = findLineNames(['abc', 'qpa', 'qs', 'crq']);

  expect([names.at(-1), [...names.slice(1)].sort().join('')]).toEqual([names[0], 'abcpqr']);
});
