import { measureLine } from '@/domain/geo/line';
import { getDistanceM } from '@/domain/geo/spherical';
import { mergeExtracts } from '@/scripts/sources/osm/mergeExtracts';
import { readOsmExtract } from '@/scripts/sources/osm/osmExtract';
import { createPoint } from '@/test/support/coordinates';
import { createOsmNode, createOsmRelation, createOsmWay, encodeOsmPbf, type OsmElement } from '@/test/support/osmPbf';
import { createTemporaryFile } from '@/test/support/temporaryDirectory';

const OFF_MAP_M = 90_000;
/** Nodes 1 to 4 are a square of 100 m, and 5 to 7 a triangle inside it. Nodes 8 and 9 are off the map. */
// prettier-ignore
const NODES = [[0, 0], [100, 0], [100, 100], [0, 100], [40, 40], [60, 40], [50, 60], [OFF_MAP_M, 0], [OFF_MAP_M, 100]]
  .map(([eastM, northM], index) => createOsmNode(index + 1, eastM, northM));
const PATH = { highway: 'path' };
const WOOD = { type: 'multipolygon', natural: 'wood' };
const ROUTE = { type: 'route', route: 'hiking' };

async function readExtracts(...extracts: OsmElement[][]) {
  const filePaths = extracts.map((elements) => createTemporaryFile(encodeOsmPbf(elements)));

  return mergeExtracts(await Promise.all(filePaths.map(readOsmExtract)));
}

function createRelation(tags: Record<string, string>, rolesByWayId: Record<number, string>): OsmElement {
  return createOsmRelation(
    1,
    Object.entries(rolesByWayId).map(([wayId, role]) => [Number(wayId), role]),
    tags,
  );
}

it("keeps a way's access tags", async () => {
  const tags = { highway: 'track', access: 'private', foot: 'designated' };
  const { ways } = await readExtracts([...NODES, createOsmWay(1, [1, 2], tags)]);

  expect(ways).toMatchObject([{ nodeIds: [1, 2], tags }]);
});

it('resolves node ids beyond 32 bits', async () => {
  const ids = [12_000_000_001, 12_000_000_005];
  const nodes = [createOsmNode(ids[0], 0, 0), createOsmNode(ids[1], 70, 0)];
  const { ways } = await readExtracts([...nodes, createOsmWay(1, ids, PATH)]);

  expect(measureLine(ways[0].coordinates).lengthM).toBeCloseTo(70, 0);
});

it('keeps only the ways that reach the map', async () => {
  const { ways } = await readExtracts([...NODES, createOsmWay(1, [1, 8], PATH), createOsmWay(2, [8, 9], PATH)]);

  expect(ways.map((way) => way.id)).toEqual([1]);
});

it('drops a way with a node that the file lacks', async () => {
  expect((await readExtracts([...NODES, createOsmWay(1, [1, 99, 2], PATH)])).ways).toEqual([]);
});

it.each(['pub', 'parking'])('gives amenity=%s mapped as an area a point at its centre', async (amenity) => {
  const { points } = await readExtracts([...NODES, createOsmWay(7, [1, 2, 3, 4, 1], { amenity })]);

  expect(getDistanceM(points[0].point, createPoint(50, 50))).toBeLessThan(1);
});

it('gives a car park mapped as a multipolygon a point', async () => {
  const relation = createRelation({ type: 'multipolygon', amenity: 'parking' }, { 1: 'outer' });
  const { points } = await readExtracts([...NODES, createOsmWay(1, [1, 2, 3, 4, 1]), relation]);

  expect(points).toMatchObject([{ id: 'r1', tags: { amenity: 'parking' } }]);
});

it('assembles a multipolygon from opposed ways and a hole', async () => {
  const ways = [createOsmWay(1, [5, 6, 7, 5]), createOsmWay(2, [1, 2, 3]), createOsmWay(3, [1, 4, 3])];
  const { areas } = await readExtracts([
    ...NODES,
    ...ways,
    createRelation(WOOD, { 1: 'inner', 2: 'outer', 3: 'outer' }),
  ]);

  expect(areas[0].rings.map((ring) => ring.length)).toEqual([5, 4]);
});

it('drops a multipolygon whose outer ring does not close', async () => {
  const ways = [createOsmWay(1, [5, 6, 7, 5]), createOsmWay(2, [1, 2, 3])];
  const { areas } = await readExtracts([
    ...NODES,
    ...ways,
    createRelation(WOOD, { 1: 'inner', 2: 'outer', 3: 'outer' }),
  ]);

  expect(areas).toEqual([]);
});

it('keeps a closed ring that an unclosed member touches', async () => {
  const ways = [createOsmWay(1, [5, 6, 7, 5]), createOsmWay(2, [5, 1, 2])];
  const { areas } = await readExtracts([...NODES, ...ways, createRelation(WOOD, { 1: 'outer', 2: 'outer' })]);

  expect(areas[0].rings.map((ring) => ring.length)).toEqual([4]);
});

it('does not take an area tagged building=no for a building', async () => {
  const tags = { natural: 'water', building: 'no' };
  const { areas } = await readExtracts([...NODES, createOsmWay(1, [5, 6, 7, 5], tags)]);

  expect(areas[0].tags).toEqual(tags);
});

it('keeps one copy of what two extracts share', async () => {
  const extract = [
    ...NODES,
    createOsmWay(1, [1, 2], PATH),
    createOsmWay(2, [5, 6, 7, 5], { building: 'yes', amenity: 'pub' }),
  ];
  const { ways, areas, points } = await readExtracts(extract, extract);

  expect([ways.length, areas.length, points.length]).toEqual([1, 1, 1]);
});

it('joins a route whose members are in different extracts', async () => {
  const route = createRelation(ROUTE, { 1: '', 2: '' });
  const { hikingRoutes } = await readExtracts(
    [...NODES, createOsmWay(1, [1, 2], PATH), route],
    [...NODES, createOsmWay(2, [2, 3], PATH), route],
  );

  expect(hikingRoutes.map(({ coordinates }) => coordinates.length)).toEqual([3]);
});

it('leaves a member with a side role out of a route', async () => {
  const ways = [createOsmWay(1, [1, 2], PATH), createOsmWay(2, [2, 3, 4], PATH)];
  const { hikingRoutes } = await readExtracts([...NODES, ...ways, createRelation(ROUTE, { 1: '', 2: 'approach' })]);

  expect(hikingRoutes[0].coordinates).toHaveLength(2);
});

it('rejects a file whose nodes are not sorted', async () => {
  await expect(readExtracts([NODES[1], NODES[0]])).rejects.toThrow('node 1 follows node 2');
});

it('rejects a truncated file', async () => {
  const bytes = encodeOsmPbf([...NODES, createOsmWay(1, [1, 2], PATH)]).subarray(0, -5);

  await expect(readOsmExtract(createTemporaryFile(bytes))).rejects.toThrow('ends inside a PBF block');
});

it('rejects a file with a damaged block', async () => {
  const bytes = encodeOsmPbf([...NODES, createOsmWay(1, [1, 2], PATH)]);
  bytes.fill(0, bytes.length - 20);

  await expect(readOsmExtract(createTemporaryFile(bytes))).rejects.toThrow('invalid PBF block');
});

it('rejects an empty file', async () => {
  await expect(readOsmExtract(createTemporaryFile(''))).rejects.toThrow('PBF block');
});
