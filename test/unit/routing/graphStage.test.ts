import { decodePathGraph, getEdgeWay, getNodeName } from '@/domain/routing/pathGraph';
import { classifyWay } from '@/scripts/graph/classifyWay';
import { buildPathGraphBytes } from '@/scripts/graph/graphStage';
import type { OsmTags, OsmWay } from '@/scripts/sources/types';
import { createPoint } from '@/test/support/coordinates';
import { parseLine } from '@/test/support/lineText';

function createNodedWay(line: string, nodeIds: number[], tags: OsmTags = { highway: 'path' }): OsmWay {
  return { id: nodeIds[0], nodeIds, coordinates: parseLine(line), tags };
}

const NORTH_PATH = createNodedWay('0,-100 0,0 0,100', [1, 2, 3]);
const SOURCES = { ways: [NORTH_PATH], points: [], hikingRoutes: [] };

function buildGraph(sources: Partial<Parameters<typeof buildPathGraphBytes>[0]>) {
  return decodePathGraph(buildPathGraphBytes({ ...SOURCES, ...sources }));
}

describe('classifyWay', () => {
  it.each([
    { highway: 'motorway' },
    { highway: 'motorway_link' },
    { highway: 'trunk', motorroad: 'yes' },
    { highway: 'construction' },
    { highway: 'path', foot: 'no' },
    { highway: 'path', foot: 'no', designation: 'public_footpath' },
    { highway: 'track', access: 'private' },
    { railway: 'rail' },
  ])('excludes %j', (tags) => {
    expect(classifyWay(tags)).toBeNull();
  });

  it.each([
    [{ highway: 'service', access: 'private', designation: 'public_footpath' }, { isRightOfWay: true }],
    [{ highway: 'track', access: 'private', foot: 'permissive' }, { isRightOfWay: false }],
    [{ highway: 'path', designation: 'public_bridleway' }, { kind: 'bridleway' }],
    [
      { highway: 'trunk', ref: 'A57;A6013' },
      { kind: 'aRoad', name: 'A57' },
    ],
  ])('classifies %j as %j', (tags, expectedWay) => {
    expect(classifyWay(tags)).toMatchObject(expectedWay);
  });
});

describe('the path graph', () => {
  it('joins ways that share a node', () => {
    expect(buildGraph({ ways: [NORTH_PATH, createNodedWay('-100,0 0,0 100,0', [4, 2, 5])] })).toMatchObject({
      nodeCount: 5,
      edgeCount: 4,
    });
  });

  it('does not join a bridge to the way that it crosses', () => {
    expect(buildGraph({ ways: [NORTH_PATH, createNodedWay('-100,0 0,0 100,0', [4, 5, 6])] })).toMatchObject({
      nodeCount: 4,
      edgeCount: 2,
    });
  });

  it("keeps a way's kind and name", () => {
    const graph = buildGraph({
      ways: [createNodedWay('0,0 0,100', [1, 2], { highway: 'track', name: 'Jacob’s Ladder' })],
    });

    expect(getEdgeWay(graph, 0)).toEqual({ kind: 'track', name: 'Jacob’s Ladder' });
  });

  it.each([
    ['Pennine Way (Edale to Crowden)', 'nwn', 'Pennine Way'],
    ['Peak District Boundary Walk Stage 12', 'rwn', 'Boundary Walk'],
    ['Edale Circular Walk', 'lwn', null],
  ])('gives an unnamed path on "%s" (%s) the name %j', (name, network, expectedName) => {
    const hikingRoutes = [{ id: 1, tags: { name, network }, coordinates: [...NORTH_PATH.coordinates].reverse() }];

    expect(getEdgeWay(buildGraph({ hikingRoutes }), 0).name).toBe(expectedName);
  });

  it('names a junction after a pass beside it', () => {
    const points = [{ id: 'n1', point: createPoint(20, 20), tags: { natural: 'saddle', name: 'Hollins Cross' } }];
    const graph = buildGraph({ ways: [createNodedWay('0,0 100,0', [2, 4]), NORTH_PATH], points });

    expect(getNodeName(graph, 0)).toBe('Hollins Cross');
  });

  it('rejects sources with no walkable way', () => {
    expect(() => buildGraph({ ways: [] })).toThrow('no walkable way');
  });
});

describe('decodePathGraph', () => {
  const bytes = buildPathGraphBytes(SOURCES);

  it('reads bytes that start at an odd offset of their buffer', () => {
    expect(decodePathGraph(Uint8Array.from([0, ...bytes]).subarray(1)).edgeCount).toBe(1);
  });

  it('rejects a truncated file', () => {
    expect(() => decodePathGraph(bytes.slice(0, -1))).toThrow(`bytes.byteLength ${bytes.length - 1} differs`);
  });

  it('rejects a file of another format', () => {
    expect(() => decodePathGraph(new Uint8Array(100))).toThrow('signature');
  });
});
