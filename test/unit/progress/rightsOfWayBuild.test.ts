import { buildRightsOfWay } from '@/scripts/coverage/buildRightsOfWay';
import type { OsmTags, OsmWay } from '@/scripts/sources/types';
import { createPoints } from '@/test/support/coordinates';

const FOOTPATH = { highway: 'path', designation: 'public_footpath' };
const BRIDLEWAY = { highway: 'track', designation: 'public_bridleway' };
const BYWAY = { highway: 'track', designation: 'byway_open_to_all_traffic' };
const LANE = { highway: 'unclassified' };

/** A square of 2 km around the test origin. */
const parkBoundary = [createPoints([-1000, -1000], [1000, -1000], [1000, 1000], [-1000, 1000], [-1000, -1000])];

/** Ways share a node wherever they share a position. */
function createJoinedWay(tags: OsmTags, ...offsetsM: [number, number][]): OsmWay {
  const nodeIds = offsetsM.map(([eastM, northM]) => eastM * 100_000 + northM);

  return { id: 1, tags, nodeIds, coordinates: createPoints(...offsetsM) };
}

function describeStretches(...ways: OsmWay[]): string[] {
  return buildRightsOfWay({ ways, parkBoundary })
    .map(({ kind, lengthM }) => `${kind} ${Math.round(lengthM)}`)
    .sort();
}

describe('buildRightsOfWay', () => {
  it('keeps only public footpaths and bridleways', () => {
    const ways = [FOOTPATH, BRIDLEWAY, BYWAY, LANE].map((tags, index) =>
      createJoinedWay(tags, [0, index * 100], [200, index * 100]),
    );

    expect(describeStretches(...ways)).toEqual(['bridleway 200', 'footpath 200']);
  });

  it('cuts a path where a lane joins it', () => {
    const ways = [createJoinedWay(FOOTPATH, [0, 0], [200, 0], [500, 0]), createJoinedWay(LANE, [200, 0], [200, 300])];

    expect(describeStretches(...ways)).toEqual(['footpath 200', 'footpath 300']);
  });

  it('joins ways that meet without a junction, in either direction', () => {
    const ways = [
      createJoinedWay(FOOTPATH, [200, 0], [0, 0]),
      createJoinedWay(FOOTPATH, [200, 0], [500, 0]),
      createJoinedWay(FOOTPATH, [900, 0], [500, 0]),
    ];

    expect(describeStretches(...ways)).toEqual(['footpath 900']);
  });

  it('keeps a footpath apart from the bridleway that continues it', () => {
    const ways = [createJoinedWay(FOOTPATH, [0, 0], [200, 0]), createJoinedWay(BRIDLEWAY, [200, 0], [500, 0])];

    expect(describeStretches(...ways)).toEqual(['bridleway 300', 'footpath 200']);
  });

  it('clips a path that leaves the park and returns', () => {
    const way = createJoinedWay(FOOTPATH, [800, 0], [1200, 0], [1200, 100], [700, 100]);

    expect(describeStretches(way)).toEqual(['footpath 200', 'footpath 300']);
  });

  it.each([
    [62, ['footpath 262', 'footpath 300']],
    [64, ['footpath 200', 'footpath 300', 'footpath 64']],
  ])('with a stretch of %i m straight on from a junction gives %j', (lengthM, expectedStretches) => {
    const ways = [
      createJoinedWay(FOOTPATH, [200, 0], [200, 300]),
      createJoinedWay(FOOTPATH, [0, 0], [200, 0], [200 + lengthM, 0]),
    ];

    expect(describeStretches(...ways)).toEqual(expectedStretches);
  });

  it('omits a short path that has no neighbour, because crossing it would credit it', () => {
    expect(describeStretches(createJoinedWay(FOOTPATH, [0, 0], [40, 0]))).toEqual([]);
  });
});
