import { createLineString } from '@/domain/geo/line';
import { createIndexedRoute } from '@/domain/guidance/indexedRoute';
import { updateMatch, type RouteMatch } from '@/domain/guidance/routeMatch';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { createFixes } from '@/test/support/fixes';
import { createWalk } from '@/test/support/routes';

it('raises no wrong-way notice when progress is corrected from the return leg of a spur to its outward leg', () => {
  const spur = createIndexedRoute(createWalk({ geometry: createLineString(createPoints([0, 0], [0, 500], [0, 200])) }));
  const point = createPoint(0, 485);
  const [previousFix, fix] = createFixes([point, point]);
  const matchOnReturnLeg: RouteMatch = {
    position: { originM: 0, progressM: 515 },
    fix: previousFix,
    step: { point, candidates: [{ originM: 0, progressM: 485, costM: 0 }] },
    joinProgressM: 0,
    direction: { isWrongWay: false, extremeProgressM: 555 },
    lastJump: null,
    hasArrived: false,
  };
  const outwardProjection = { segmentIndex: 0, distanceAlongM: 485, distanceFromLineM: 0 };

  const match = updateMatch(spur, matchOnReturnLeg, fix, [outwardProjection], false);

  expect(match.direction).toEqual({ isWrongWay: false, extremeProgressM: 485 });
});
