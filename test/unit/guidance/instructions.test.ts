import { formatClockTime } from '@/domain/format/time';
import { createLineString, measureLine } from '@/domain/geo/line';
import { formatAnnouncement, shouldAnnounce } from '@/domain/guidance/announcements';
import { getRecordedDurationS } from '@/domain/guidance/duration';
import { estimateFinish } from '@/domain/guidance/finishEstimate';
import { getInstructionZoom } from '@/domain/guidance/followZoom';
import type { Instruction } from '@/domain/guidance/instruction';
import { formatFixAge, formatLatitudeLongitude, spellGridReference } from '@/domain/guidance/positionWording';
import { createWalkLine, sliceWalkLine } from '@/domain/guidance/walkLine';
import type { Turn } from '@/domain/walks/types';
import { createPoint, createPoints } from '@/test/support/coordinates';

import { GuidedWalk } from './guidedWalk';
import { LOOP_10_KM, SPUR_2600_M } from './routeShapes';

const SPUR_TURNS: Turn[] = [
  { index: 1, direction: 'left', text: 'Turn left at the stile' },
  { index: 2, direction: 'left', text: 'Turn back', isUTurn: true },
  { index: 3, direction: 'left', text: 'Turn left onto the track' },
];

const LOOP_TURNS: Turn[] = [1, 2, 3].map((index) => ({ index, direction: 'left', text: `Corner ${index}` }));

function expectTurn({ instruction }: GuidedWalk, text: string, distanceM: number): void {
  expect(instruction).toMatchObject({ turn: { text, distanceM: expect.closeTo(distanceM, -1) } });
}

describe('the next turn', () => {
  it('is counted down along the route', () => {
    expectTurn(new GuidedWalk(SPUR_2600_M, SPUR_TURNS).walkPath([0, 20], [730, 20]), 'Turn left at the stile', 270);
  });

  it('stays current just beyond its junction', () => {
    expectTurn(
      new GuidedWalk(SPUR_2600_M, SPUR_TURNS).walkPath([0, 0], [1000, 0], [1000, 8]),
      'Turn left at the stile',
      0,
    );
  });

  it('has the turn-back arrow on a spur', () => {
    const walk = new GuidedWalk(SPUR_2600_M, SPUR_TURNS).walkPath([0, 0], [1000, 0], [1000, 100]);

    expect(walk.instruction).toMatchObject({ turn: { arrow: 'turn back' } });
  });

  it('is the finish after the last turn', () => {
    expectTurn(new GuidedWalk(SPUR_2600_M, SPUR_TURNS).walkPath([1200, 0]), 'Continue to the finish', 800);
  });

  it('is the finish, not the first turn again, on the last leg of a loop', () => {
    const walk = new GuidedWalk(LOOP_10_KM, LOOP_TURNS).walkPath(...LOOP_10_KM.slice(0, 4), [0, 300]);

    expectTurn(walk, 'Continue to the finish', 300);
  });

  it('is the turn at the start of a loop that was joined halfway', () => {
    expectTurn(
      new GuidedWalk(LOOP_10_KM, LOOP_TURNS).walkPath([0, 2000], [0, 300]),
      'Turn left at the route’s start',
      300,
    );
  });

  it('is not the turn at the start for a walker who begins there', () => {
    expectTurn(new GuidedWalk(LOOP_10_KM, LOOP_TURNS).walkPath([0, 0]), 'Corner 1', 2500);
  });

  it('continues beyond the start of a loop that was joined halfway', () => {
    expectTurn(new GuidedWalk(LOOP_10_KM, LOOP_TURNS).walkPath([0, 2000], [0, 0], [500, 0]), 'Corner 1', 2000);
  });
});

describe('announcements', () => {
  function createTurnInstruction(distanceM: number, turnIndex = 0): Instruction {
    return { kind: 'turn', jumpM: null, turn: { turnIndex, arrow: 'left', text: 'Turn left', distanceM } };
  }

  it('speak a turn again on coming within 50 m', () => {
    expect(shouldAnnounce(createTurnInstruction(49), createTurnInstruction(199))).toBe(true);
  });

  it('are silent between the thresholds', () => {
    expect(shouldAnnounce(createTurnInstruction(60), createTurnInstruction(199))).toBe(false);
  });

  it('are silent when GPS noise crosses a threshold again', () => {
    expect(shouldAnnounce(createTurnInstruction(52), createTurnInstruction(49))).toBe(false);
  });

  it('speak the next turn although its text is the same', () => {
    expect(shouldAnnounce(createTurnInstruction(40, 1), createTurnInstruction(0))).toBe(true);
  });

  it('give the distance in the chosen units', () => {
    expect(formatAnnouncement(createTurnInstruction(49), 'imperial')).toBe('In 160 ft: Turn left');
  });
});

describe('the finish estimate', () => {
  const remaining = { lengthM: 8000, ascentM: 300 };
  const estimateAt = (time: string) => estimateFinish(remaining, createPoint(0, 0), Date.parse(time));

  it('allows 4 km/h and a minute for each 10 m of ascent', () => {
    expect(formatClockTime(estimateAt('2027-01-09T10:00Z').finishMs)).toBe('12:30');
  });

  it.each([
    ['2027-01-09T13:30Z', 'enough'],
    ['2027-01-09T13:50Z', 'finishAfterSunset'],
    ['2027-01-09T16:30Z', 'sunHasSet'],
    ['2027-06-21T16:30Z', 'enough'],
  ])('at %s reports daylight %s', (time, daylight) => {
    expect(estimateAt(time).daylight).toBe(daylight);
  });
});

describe('the camera’s zoom', () => {
  const getZoomAt = (northM: number) =>
    getInstructionZoom(14, new GuidedWalk(SPUR_2600_M).walkPath([0, northM]).instruction);

  it('is the walker’s own on the route', () => {
    expect(getZoomAt(0)).toBe(14);
  });

  it('goes out by one level when the way back doubles in length', () => {
    expect(getZoomAt(-1000) - getZoomAt(-500)).toBeCloseTo(-1);
  });
});

describe('the walk line', () => {
  const loop = measureLine(createPoints(...LOOP_10_KM));

  it('begins where a loop was joined, and keeps its length', () => {
    const { line } = createWalkLine(loop, [], 1000);

    expect(line.coordinates[0][0]).toBeCloseTo(createPoint(1000, 0)[0], 5);
    expect(line.lengthM).toBeCloseTo(loop.lengthM, 0);
  });

  it('splits an off-path leg in which a loop was joined', () => {
    expect(createWalkLine(loop, [[0, 1]], 1000).offPathRanges.flat()).toEqual([0, 1, 4, 5]);
  });

  it('keeps only the off-path legs within a slice', () => {
    const slice = sliceWalkLine({ line: loop, offPathRanges: [[0, 1]] }, loop.vertexDistancesM[2], Infinity);

    expect(slice).toEqual({ geometry: createLineString(loop.coordinates.slice(2)), offPathRanges: [] });
  });
});

describe('a position for an emergency call', () => {
  it('spells the grid reference', () => {
    expect(spellGridReference('SK 107 836')).toBe('Sierra Kilo, one zero seven, eight three six');
  });

  it('gives the latitude first, with hemispheres', () => {
    expect(formatLatitudeLongitude([-1.8098, 53.3489])).toBe('53.34890° N, 1.80980° W');
  });

  it.each([
    [2000, 'just now'],
    [40_000, '40 seconds ago'],
    [720_000, '12 min ago'],
  ])('words an age of %i ms as "%s"', (ageMs, expected) => {
    expect(formatFixAge(ageMs)).toBe(expected);
  });
});

it('excludes pauses from the recorded duration', () => {
  expect(getRecordedDurationS(0, 100_000, [[10_000, 40_000]])).toBe(70);
});
