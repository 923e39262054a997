import type { OsmWay } from '@/scripts/sources/types';
import { getAreaKind, getLineKinds } from '@/scripts/tiles/features/classifyFeatures';
import { joinWaysByKey } from '@/scripts/tiles/features/joinWays';

describe('getLineKinds', () => {
  it.each([
    [{ highway: 'footway', designation: 'public_footpath' }, ['footpath']],
    [{ highway: 'track', designation: 'restricted_byway' }, ['track', 'bridleway']],
    [{ highway: 'path', designation: 'public_footpath', access: 'private' }, ['footpath']],
    [{ highway: 'bridleway' }, ['otherPath']],
    [{ highway: 'path', access: 'private' }, []],
    [{ highway: 'path', access: 'private', foot: 'permissive' }, ['otherPath']],
    [{ highway: 'footway', footway: 'sidewalk' }, []],
    [{ highway: 'trunk_link' }, ['aRoad']],
    [{ railway: 'rail', tunnel: 'yes' }, ['railwayTunnel']],
    [{ railway: 'abandoned', highway: 'cycleway' }, ['otherPath']],
    [{ waterway: 'canal', tunnel: 'yes' }, []],
  ])('draws %j as %j', (tags, expectedKinds) => {
    expect(getLineKinds(tags)).toEqual(expectedKinds);
  });
});

describe('getAreaKind', () => {
  it.each([
    [{ landuse: 'forest' }, 'wood'],
    [{ landuse: 'retail', building: 'yes' }, 'building'],
    [{ landuse: 'farmland' }, undefined],
  ])('draws %j as %s', (tags, expectedKind) => {
    expect(getAreaKind(tags)).toBe(expectedKind);
  });
});

describe('joinWaysByKey', () => {
  /** Each node's longitude is its id. */
  function createNamedWay(name: string, ...nodeIds: number[]): OsmWay {
    return { id: 0, nodeIds, coordinates: nodeIds.map((nodeId) => [nodeId, 0]), tags: { name } };
  }

  function joinByName(...ways: OsmWay[]): number[][] {
    const lines = [...joinWaysByKey(ways, ({ tags }) => [tags.name]).values()].flat();

    return lines.map((line) => line.map(([longitude]) => longitude));
  }

  it('joins ways at both ends, whichever direction each runs', () => {
    expect(joinByName(createNamedWay('Noe', 2, 3), createNamedWay('Noe', 4, 3), createNamedWay('Noe', 2, 1))).toEqual([
      [4, 3, 2, 1],
    ]);
  });

  it('keeps the third way of a fork as its own line', () => {
    expect(
      joinByName(createNamedWay('Noe', 1, 2), createNamedWay('Noe', 2, 3), createNamedWay('Noe', 2, 4)),
    ).toHaveLength(2);
  });

  it('does not join ways with different keys', () => {
    expect(joinByName(createNamedWay('Noe', 1, 2), createNamedWay('Derwent', 2, 3))).toHaveLength(2);
  });
});
