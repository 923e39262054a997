import { createLineString, roundCoordinate } from '@/domain/geo/line';
import { simplifyRoute } from '@/scripts/walks/simplifyRoute';
import { createPoints } from '@/test/support/coordinates';

const VERTICES = createPoints([0, 0], [100, 1], [200, 0], [300, 1], [400, 0], [400, 100]).map(roundCoordinate);
const ROUTE = { geometry: createLineString(VERTICES), offPathRanges: [], turns: [] };

it('removes the vertices within 1.5 m of the line', () => {
  expect(simplifyRoute(ROUTE).geometry.coordinates).toEqual([VERTICES[0], VERTICES[4], VERTICES[5]]);
});

it('keeps a turn at its vertex', () => {
  const { geometry, turns } = simplifyRoute({ ...ROUTE, turns: [{ index: 3, direction: 'left', text: 'Turn left' }] });

  expect(geometry.coordinates[turns[0].index]).toEqual(VERTICES[3]);
});

it('keeps an off-path range between its vertices', () => {
  const { geometry, offPathRanges } = simplifyRoute({ ...ROUTE, offPathRanges: [[2, 3]] });

  expect(offPathRanges[0].map((index) => geometry.coordinates[index])).toEqual([VERTICES[2], VERTICES[3]]);
});
