import fc from 'fast-check';

import { measureLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import { findLeastCostLeg } from '@/domain/routing/leastCostLeg';
import type { PathGraph } from '@/domain/routing/pathGraph';
import { getEdgeCoordinates, getLegCoordinates, getLegLengthM } from '@/domain/routing/pathLeg';
import { findNearestPathPosition, type PathPosition } from '@/domain/routing/pathPositions';
import { WAY_KINDS } from '@/domain/routing/ways';
import { createPoint } from '@/test/support/coordinates';
import { createPathGraph } from '@/test/support/pathGraphs';

const PARAMETERS = { seed: 1, numRuns: 300 };

const gridIndex = fc.integer({ min: 0, max: 5 });
const gridPoint = fc.tuple(gridIndex, gridIndex).map(([column, row]) => createPoint(column * 200, row * 200));
const offsetM = fc.integer({ min: 0, max: 1000 });
const anyPoint = fc.tuple(offsetM, offsetM).map(([eastM, northM]) => createPoint(eastM, northM));

const way = fc.record({
  coordinates: fc.array(gridPoint, { minLength: 2, maxLength: 4 }),
  kind: fc.constantFrom(...WAY_KINDS),
  isRightOfWay: fc.boolean(),
});

/** Random ways on a grid, which include loops, parallel edges, edges of no length and separate components. */
const legQuery = fc
  .tuple(fc.array(way, { minLength: 1, maxLength: 40, size: 'max' }), anyPoint, anyPoint)
  .map(([ways, start, end]) => {
    const graph = createPathGraph(ways);
    const findPosition = (point: Coordinate) => findNearestPathPosition(graph, point, 2000) as PathPosition;

    return { graph, from: findPosition(start), to: findPosition(end) };
  });

/** Dijkstra's algorithm with no queue or heuristic, on a copy of the graph in which both positions are nodes. */
function findReferenceCost(
  graph: PathGraph,
  from: PathPosition,
  to: PathPosition,
  edgeCosts: ArrayLike<number>,
): number {
  const links = Array.from(edgeCosts).flatMap((edgeCost, edgeIndex) => {
    if (edgeCost === Infinity) return [];

    const vertexKeys = getEdgeCoordinates(graph, edgeIndex).map(String);
    const stops = [
      { key: vertexKeys[0], fraction: 0 },
      { key: vertexKeys[vertexKeys.length - 1], fraction: 1 },
    ];
    if (from.edgeIndex === edgeIndex) stops.push({ key: 'from', fraction: from.edgeFraction });
    if (to.edgeIndex === edgeIndex) stops.push({ key: 'to', fraction: to.edgeFraction });

    return stops.flatMap((start) =>
      stops.map((end) => ({
        start: start.key,
        end: end.key,
        cost: edgeCost * Math.abs(end.fraction - start.fraction),
      })),
    );
  });

  const openCosts = new Map([['from', 0]]);
  const finalCosts = new Map<string, number>();

  while (openCosts.size > 0) {
    const [[key, cost]] = [...openCosts].sort((first, second) => first[1] - second[1]);
    openCosts.delete(key);
    finalCosts.set(key, cost);

    for (const link of links.filter(({ start, end }) => start === key && !finalCosts.has(end))) {
      openCosts.set(link.end, Math.min(openCosts.get(link.end) ?? Infinity, cost + link.cost));
    }
  }

  return finalCosts.get('to') ?? Infinity;
}

describe('findLeastCostLeg', () => {
  it("equals a plain Dijkstra's cost", () => {
    const property = fc.property(legQuery, ({ graph, from, to }) => {
      const cost = findLeastCostLeg(graph, from, to)?.cost ?? Infinity;

      expect(cost).toBeCloseTo(findReferenceCost(graph, from, to, graph.edgeCosts), 3);
    });

    fc.assert(property, PARAMETERS);
  });

  it("equals a plain Dijkstra's cost with a caller's preferences and excluded edges", () => {
    const costFactors = fc.array(fc.constantFrom(1, 2, 10, Infinity), { minLength: 7, maxLength: 7 });

    const property = fc.property(legQuery, costFactors, ({ graph, from, to }, factors) => {
      const getCostFactor = (edgeIndex: number) => factors[edgeIndex % factors.length];
      const edgeCosts = Array.from(graph.edgeLengthsM, (lengthM, edgeIndex) =>
        getCostFactor(edgeIndex) === Infinity ? Infinity : lengthM * getCostFactor(edgeIndex),
      );

      const cost = findLeastCostLeg(graph, from, to, getCostFactor)?.cost ?? Infinity;

      expect(cost).toBeCloseTo(findReferenceCost(graph, from, to, edgeCosts), 3);
    });

    fc.assert(property, PARAMETERS);
  });

  it('gives coordinates as long as the parts of the edges that it uses', () => {
    const property = fc.property(legQuery, ({ graph, from, to }) => {
      const leg = findLeastCostLeg(graph, from, to);
      fc.pre(leg !== null);

      expect(Math.abs(measureLine(getLegCoordinates(graph, leg)).lengthM - getLegLengthM(graph, leg))).toBeLessThan(1);
    });

    fc.assert(property, PARAMETERS);
  });
});
