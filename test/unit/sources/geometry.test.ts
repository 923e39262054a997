import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';

import { getCoordinateFromGrid, getGridPosition } from '@/domain/geo/nationalGrid';
import { getDistanceM } from '@/domain/geo/spherical';
import { projectFromGrid, projectToGrid } from '@/scripts/sources/gridProjection';
import { createPolygonIndex } from '@/scripts/sources/polygonIndex';
import { sampleTerrainM } from '@/scripts/sources/terrainSampling';
import type { TerrainGrid } from '@/scripts/sources/types';
import { createPoint } from '@/test/support/coordinates';
import { createSquare } from '@/test/support/sourceFiles';

fc.configureGlobal({ seed: 1 });

function createPointArbitrary(maxOffsetM: number) {
  const offsetM = fc.integer({ min: -maxOffsetM, max: maxOffsetM });

  return fc.noBias(fc.tuple(offsetM, offsetM)).map(([eastM, northM]) => createPoint(eastM, northM));
}

describe('grid projection', () => {
  it('is within 0.1 m of the exact conversion to the grid', () => {
    fc.assert(
      fc.property(createPointArbitrary(40_000), (point) => {
        const [actual, expected] = [projectToGrid(point), getGridPosition(point)];

        expect(Math.hypot(actual.eastingM - expected.eastingM, actual.northingM - expected.northingM)).toBeLessThan(
          0.1,
        );
      }),
    );
  });

  it('is within 0.1 m of the exact conversion from the grid', () => {
    fc.assert(
      fc.property(createPointArbitrary(40_000).map(getGridPosition), (position) => {
        const actual = projectFromGrid(position.eastingM, position.northingM);

        expect(getDistanceM(actual, getCoordinateFromGrid(position))).toBeLessThan(0.1);
      }),
    );
  });
});

describe('terrain sampling', () => {
  /** The height is the square of the column, plus 100 for each row southwards. */
  const terrain: TerrainGrid = {
    westEastingM: 0,
    northNorthingM: 200,
    cellSizeM: 50,
    columnCount: 4,
    rowCount: 4,
    heightsM: Float32Array.from({ length: 16 }, (_, index) => (index % 4) ** 2 + 100 * Math.floor(index / 4)),
  };

  it("gives a cell's height at its centre", () => {
    expect(sampleTerrainM(terrain, 125, 125)).toBe(104);
  });

  it('follows a curve between cell centres', () => {
    expect(sampleTerrainM(terrain, 100, 100)).toBe(150 + 1.5 ** 2);
  });

  it('gives level ground exactly its height', () => {
    const levelTerrain = { ...terrain, heightsM: terrain.heightsM.map(() => 340) };
    const heightsM = Array.from({ length: 100 }, (_, index) =>
      sampleTerrainM(levelTerrain, terrain.westEastingM + 1.3 * index, terrain.northNorthingM - 1.7 * index),
    );

    expect(new Set(heightsM)).toEqual(new Set([340]));
  });

  it('gives the nearest edge height outside the grid', () => {
    expect(sampleTerrainM(terrain, 9000, -9000)).toBe(309);
  });
});

describe('polygon index', () => {
  it('excludes a point in a hole', () => {
    const index = createPolygonIndex([[createSquare(0, 0, 900), createSquare(300, 300, 300)]]);

    expect(index.containsPoint(createPoint(450, 450))).toBe(false);
  });

  it('includes a point where two polygons overlap', () => {
    const index = createPolygonIndex([[createSquare(0, 0, 900)], [createSquare(300, 300, 300)]]);

    expect(index.containsPoint(createPoint(450, 450))).toBe(true);
  });

  it('agrees with Turf on random rings', () => {
    const vertices = fc.array(createPointArbitrary(1000), { minLength: 3 });

    fc.assert(
      fc.property(vertices, createPointArbitrary(500), (openRing, point) => {
        const rings = [[...openRing, openRing[0]]];
        const expected = booleanPointInPolygon(point, { type: 'Polygon', coordinates: rings });

        expect(createPolygonIndex([rings]).containsPoint(point)).toBe(expected);
      }),
    );
  });
});
