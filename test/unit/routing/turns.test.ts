import { createLineString, resampleLine } from '@/domain/geo/line';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { Feature } from '@/domain/park/types';
import { findTurns } from '@/domain/routing/turns';
import type { VertexRange } from '@/domain/walks/types';
import type { NamedSpot } from '@/scripts/graph/buildGraphArrays';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { createPathGraph, type TestWay } from '@/test/support/pathGraphs';

const SOUTH = createPoint(0, -200);
const JUNCTION = createPoint(0, 0);
const NORTH = createPoint(0, 200);
const EAST = createPoint(200, 0);
const WEST = createPoint(-200, 0);

const NORTH_SOUTH_PATH = [SOUTH, JUNCTION, NORTH];
const SIDE_PATH = [JUNCTION, EAST];
const RIGHT_TURN = [SOUTH, JUNCTION, EAST];

interface Surroundings {
  features?: Feature[];
  spots?: NamedSpot[];
  offPathRanges?: VertexRange[];
}

function getTurns(
  coordinates: Coordinate[],
  ways: TestWay[],
  { features = [], spots, offPathRanges = [] }: Surroundings = {},
) {
  return findTurns({ geometry: createLineString(coordinates), offPathRanges }, createPathGraph(ways, spots), features);
}

function getTexts(...parameters: Parameters<typeof getTurns>): string[] {
  return getTurns(...parameters).map((turn) => turn.text);
}

function getDirectionsAtJunction(angleDeg: number) {
  const line = [SOUTH, JUNCTION, offsetCoordinate(JUNCTION, 200, angleDeg)];

  return getTurns(line, [line, [JUNCTION, WEST]]).map((turn) => turn.direction);
}

describe('where a turn is made', () => {
  it('finds no turn at a 90° bend without a junction', () => {
    expect(getTurns(RIGHT_TURN, [RIGHT_TURN])).toEqual([]);
  });

  it('finds no turn where two ways meet end to end', () => {
    expect(getTurns(RIGHT_TURN, [[SOUTH, JUNCTION], SIDE_PATH])).toEqual([]);
  });

  it('finds no turn for 29° at a junction', () => {
    expect(getDirectionsAtJunction(29)).toEqual([]);
  });

  it.each([
    [30, 'bear right'],
    [59, 'bear right'],
    [60, 'right'],
    [150, 'right'],
    [-30, 'bear left'],
    [-60, 'left'],
  ])('calls %d° at a junction "%s"', (angleDeg, expectedDirection) => {
    expect(getDirectionsAtJunction(angleDeg)).toEqual([expectedDirection]);
  });

  it('ignores a kink of 3 m at a junction', () => {
    const line = [SOUTH, JUNCTION, createPoint(3, 0), createPoint(3, 200)];

    expect(getTurns(line, [line, [JUNCTION, WEST]])).toEqual([]);
  });

  it('finds no turn at a bend of a snapped line 15 m before a junction that it crosses', () => {
    const line = createPoints([0, -200], [0, 0], [15, 0], [200, 0]);

    expect(getTurns(line, [line, createPoints([15, 0], [15, 200])])).toEqual([]);
  });

  it('puts the turn of an imported line at its own vertex, 19 m from the junction', () => {
    const line = createPoints([19, -200], [19, -100], [19, 0], [200, 0]);

    expect(getTurns(line, [NORTH_SOUTH_PATH, SIDE_PATH])).toMatchObject([{ index: 2, direction: 'right' }]);
  });

  it('finds no turn on an imported line 21 m from the junction', () => {
    expect(getTurns(createPoints([21, -200], [21, 0], [200, 0]), [NORTH_SOUTH_PATH, SIDE_PATH])).toEqual([]);
  });

  it('gives a dense recording one turn, at its sharpest vertex', () => {
    const line = resampleLine(createPoints([4, -196], [4, 4], [204, 4]), 2.001);

    expect(getTurns(line, [NORTH_SOUTH_PATH, SIDE_PATH])).toMatchObject([{ index: 100, direction: 'right' }]);
  });

  it('gives one turn to a line with a repeated point at the junction', () => {
    expect(getTexts([SOUTH, JUNCTION, JUNCTION, EAST], [NORTH_SOUTH_PATH, SIDE_PATH])).toEqual(['Turn right']);
  });
});

describe('off-path legs', () => {
  it('turns where a leg leaves the middle of a path', () => {
    const texts = getTexts(RIGHT_TURN, [[SOUTH, NORTH]], { offPathRanges: [[1, 2]] });

    expect(texts).toEqual(['Turn right and leave the path']);
  });

  it('turns where a leg joins the middle of a path', () => {
    expect(getTexts(RIGHT_TURN, [[WEST, EAST]], { offPathRanges: [[0, 1]] })).toEqual(['Turn right onto the path']);
  });

  it('finds no turn at a 90° bend in open ground', () => {
    expect(getTurns(RIGHT_TURN, [[WEST, NORTH]], { offPathRanges: [[0, 2]] })).toEqual([]);
  });

  it('finds no turn where a gap in an imported line starts away from any path', () => {
    expect(getTurns(RIGHT_TURN, [[WEST, NORTH]], { offPathRanges: [[1, 2]] })).toEqual([]);
  });

  it('finds no turn at a link of 15 m between two paths', () => {
    const line = createPoints([0, -200], [0, 0], [15, 0], [200, 0]);

    expect(getTurns(line, [line.slice(0, 2), line.slice(2)], { offPathRanges: [[1, 2]] })).toEqual([]);
  });
});

describe('staggered junctions', () => {
  function getStaggeredTexts(offsetM: number): string[] {
    const line = createPoints([0, -200], [0, 0], [offsetM, 0], [offsetM, 200]);

    return getTexts(line, [line, [JUNCTION, WEST], [line[2], EAST]]);
  }

  it('gives one instruction for two turns 25 m apart', () => {
    expect(getStaggeredTexts(25)).toEqual(['Turn right, then left']);
  });

  it('treats two turns 10 m apart as a crossing', () => {
    expect(getStaggeredTexts(10)).toEqual(['Go straight on']);
  });

  it('keeps two turns 60 m apart separate', () => {
    expect(getStaggeredTexts(60)).toEqual(['Turn right', 'Turn left']);
  });
});

describe('spurs', () => {
  it('says "Turn back" at the tip of an out-and-back, with no junction', () => {
    expect(getTurns([SOUTH, JUNCTION, SOUTH], [[SOUTH, NORTH]])).toMatchObject([
      { index: 1, text: 'Turn back', isUTurn: true },
    ]);
  });

  it.each([12, 200])('turns into, back on and out of a spur of %d m', (lengthM) => {
    const line = [SOUTH, JUNCTION, createPoint(lengthM, 0), JUNCTION, NORTH];

    expect(getTexts(line, [NORTH_SOUTH_PATH, SIDE_PATH])).toEqual(['Turn right', 'Turn back', 'Turn right']);
  });

  it('says "Turn back" once on a recording that returns 6 m beside its outward line', () => {
    const line = resampleLine(createPoints([-3, -200], [-3, 0], [3, 0], [3, -200]), 3);

    expect(getTexts(line, [[SOUTH, NORTH]])).toEqual(['Turn back']);
  });

  it('finds no turn at the hairpin bend of a zigzag path', () => {
    const line = createPoints([-20, -200], [0, 0], [20, -200]);

    expect(getTurns(line, [line])).toEqual([]);
  });
});

describe('a stop in a recording', () => {
  /** 400 m of GPS drift, all within 8 m of the junction. */
  const STOP = Array.from({ length: 40 }, (_, index) => offsetCoordinate(JUNCTION, 4 + (index % 5), index * 137));

  it('is no turn when the line carries straight on', () => {
    expect(getTexts([SOUTH, ...STOP, NORTH], [NORTH_SOUTH_PATH, SIDE_PATH])).toEqual([]);
  });

  it('is one turn when the line leaves by a side path', () => {
    expect(getTexts([SOUTH, ...STOP, EAST], [NORTH_SOUTH_PATH, SIDE_PATH])).toEqual(['Turn right']);
  });

  it('is one "Turn back" when the line returns', () => {
    expect(getTexts([SOUTH, ...STOP, SOUTH], [NORTH_SOUTH_PATH, SIDE_PATH])).toEqual(['Turn back']);
  });

  it('leaves the index of a later turn unchanged', () => {
    const ways = [[SOUTH, NORTH], createPoints([-200, 200], [0, 200], [200, 200])];

    expect(getTurns([SOUTH, ...STOP, NORTH, createPoint(200, 200)], ways)).toMatchObject([{ index: 41 }]);
  });
});

describe('turn texts', () => {
  const createFeature = (kind: Feature['kind'], eastM: number, name?: string): Feature => ({
    id: kind,
    kind,
    name,
    point: createPoint(eastM, 0),
  });

  it.each([
    [{ kind: 'path', name: 'Pennine Way' }, 'Turn right onto Pennine Way'],
    [{ kind: 'aRoad', name: 'A57' }, 'Turn right onto the A57'],
    [{ kind: 'lane' }, 'Turn right onto the lane'],
    [{ kind: 'path' }, 'Turn right'],
  ] as const)('describes a turn from a path onto %j as "%s"', (way, expectedText) => {
    expect(getTexts(RIGHT_TURN, [NORTH_SOUTH_PATH, { ...way, coordinates: SIDE_PATH }])).toEqual([expectedText]);
  });

  it('says when a turn stays on a named way', () => {
    const ways: TestWay[] = [{ kind: 'path', name: 'Pennine Way', coordinates: RIGHT_TURN }, [JUNCTION, NORTH]];

    expect(getTexts(RIGHT_TURN, ways)).toEqual(['Turn right to stay on Pennine Way']);
  });

  it.each([
    ['Turn right at the stile', createFeature('stile', 5)],
    ['Turn right at the gate', createFeature('gate', 5)],
    ['Turn right at The Rambler Inn', createFeature('pub', 10, 'The Rambler Inn')],
    ['Turn right', createFeature('stile', 40)],
  ])('says "%s" for the feature nearest the junction', (expectedText, feature) => {
    expect(getTexts(RIGHT_TURN, [NORTH_SOUTH_PATH, SIDE_PATH], { features: [feature] })).toEqual([expectedText]);
  });

  it('prefers a named spot to a gate', () => {
    const surroundings = {
      features: [createFeature('gate', 5)],
      spots: [{ name: 'Hollins Cross', point: createPoint(10, 10) }],
    };

    expect(getTexts(RIGHT_TURN, [NORTH_SOUTH_PATH, SIDE_PATH], surroundings)).toEqual(['Turn right at Hollins Cross']);
  });

  it('says when a turn leaves the paths', () => {
    const texts = getTexts([SOUTH, JUNCTION, WEST], [NORTH_SOUTH_PATH, SIDE_PATH], { offPathRanges: [[1, 2]] });

    expect(texts).toEqual(['Turn left and leave the path']);
  });
});
