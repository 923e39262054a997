import fc from 'fast-check';

import { createLineString } from '@/domain/geo/line';
import { MAX_CANDIDATE_COUNT } from '@/domain/guidance/candidates';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { addNoise, repeatPoint } from '@/test/support/fixes';
import { simulateWalk } from '@/test/support/guidanceSimulation';
import { createRandom } from '@/test/support/random';
import { createWalk } from '@/test/support/routes';

import { GuidedWalk } from './guidedWalk';
import {
  createShape,
  FIGURE_OF_EIGHT_8_KM,
  LOLLIPOP_6_KM,
  LOOP_10_KM,
  OUT_AND_BACK_2_KM,
  SPUR_2600_M,
  STRAIGHT_4_KM,
  type Offset,
} from './routeShapes';

/** Ends 60 m north of its start. */
const OPEN_LOOP_5_KM = createShape([0, 0], [1250, 0], [1250, 1280], [0, 1280], [0, 60]);

describe('the first fix', () => {
  it('leaves 5 km of a 5 km loop when it is nearer the end than the start', () => {
    expect(new GuidedWalk(OPEN_LOOP_5_KM).walkPath([0, 55]).remainingM).toBe(5000);
  });

  it('leaves the whole of a loop when it is on the last leg, out of reach of the start', () => {
    expect(new GuidedWalk(LOOP_10_KM).walkPath([0, 150], [0, 0], [500, 0]).remainingM).toBe(9500);
  });

  it('leaves the rest of a linear route that is joined part of the way along', () => {
    expect(new GuidedWalk(STRAIGHT_4_KM).walkPath([1000, 0]).remainingM).toBe(3000);
  });

  it('is at the start of a linear route that passes its start again', () => {
    const route = createShape([0, 0], [0, 500], [-500, 500], [-500, -5], [1000, -5]);

    expect(new GuidedWalk(route).walkPath([0, -5]).guidance.match?.position.progressM).toBe(0);
  });

  it('offers the reverse of a linear route, not arrival, when it is at the finish', () => {
    expect(new GuidedWalk(STRAIGHT_4_KM).walkPath([4000, 0], [3990, 0]).instruction.kind).toBe('joinedAtFinish');
  });
});

describe('a route that retraces itself', () => {
  it('leaves 500 m at 1,500 m of 1 km out and back', () => {
    expect(new GuidedWalk(OUT_AND_BACK_2_KM).walkPath([0, 0], [1000, 0], [500, 0]).remainingM).toBe(500);
  });

  it('moves to the return leg when the walker turns back early', () => {
    expect(new GuidedWalk(OUT_AND_BACK_2_KM).walkPath([0, 0], [600, 0], [400, 0]).remainingM).toBe(400);
  });

  it('stays on the outward leg when the walker goes 100 m back for a dropped glove', () => {
    expect(new GuidedWalk(OUT_AND_BACK_2_KM).walkPath([0, 0], [600, 0], [500, 0]).remainingM).toBe(1500);
  });

  it('returns to the outward leg after a long walk back for a dropped glove', () => {
    expect(new GuidedWalk(OUT_AND_BACK_2_KM).walkPath([0, 0], [700, 0], [300, 0], [600, 0]).remainingM).toBe(1400);
  });

  it('does not arrive when the walker goes back to the car from the stem of a lollipop', () => {
    const walk = new GuidedWalk(LOLLIPOP_6_KM).walkPath([-1000, 0], [-750, 0], [-1000, 0]);

    expect(walk.remainingM).toBe(6000);
  });

  it('counts the second of two laps as the second', () => {
    const lap = createShape([500, 0], [500, 500], [0, 500], [0, 0]);

    expect(new GuidedWalk([[0, 0], ...lap, ...lap]).walkPath([0, 0], ...lap, [500, 0]).remainingM).toBe(1500);
  });

  it('follows the direction of travel when the walker is nearer the return leg', () => {
    const route = createShape([0, 0], [2000, 0], [2000, 30], [0, 30]);

    expect(new GuidedWalk(route).walkPath([0, 30], [1500, 30]).remainingM).toBe(2530);
  });

  it('keeps its leg through an hour at rest on the return leg', () => {
    const walk = new GuidedWalk(createShape([0, 0], [2000, 0], [2000, 15], [0, 15])).walkPath([0, 0], [1000, 0]);

    walk.visitPoints(addNoise(repeatPoint(createPoint(1000, 15), 3600), 5, createRandom(1)));

    expect(walk.alerts).toEqual([]);
  });
});

describe('a recorded route that crosses itself 200 times at a lunch stop', () => {
  const random = createRandom(1);
  const jitter = Array.from({ length: 200 }, (): Offset => [495 + random() * 10, random() * 10 - 5]);
  const route = createShape([0, 0], ...jitter, [1000, 0]);

  it('keeps a bounded number of candidates there', () => {
    const { match } = new GuidedWalk(route).walkPath([0, 0], [510, 0]).guidance;

    expect(match?.step.candidates).toHaveLength(MAX_CANDIDATE_COUNT);
  });

  it('gives no notice to a walker who does not stop there', () => {
    const walk = new GuidedWalk(route).walkPath([0, 0], [600, 0]);

    expect(walk).toMatchObject({ alerts: [], instruction: { jumpM: null } });
  });

  it('has the right distance remaining beyond it', () => {
    expect(new GuidedWalk(route).walkPath([0, 0], [600, 0]).remainingM).toBe(400);
  });
});

describe('leaving out part of the route', () => {
  it('leaves 7.5 km of a 10 km loop that is left at 2 km and rejoined at 2.5 km', () => {
    const walk = new GuidedWalk(LOOP_10_KM).walkPath([0, 0], [2000, 0], [2000, -200], [2500, -200], [2500, 0]);

    expect(walk.remainingM).toBe(7500);
  });

  it('says on rejoining how much was skipped, with no second alert', () => {
    const walk = new GuidedWalk(STRAIGHT_4_KM).walkPath([2000, 0], [2000, -200], [2500, -200], [2500, 0]);

    expect(walk).toMatchObject({ alerts: ['departure'], instruction: { jumpM: expect.closeTo(500, -1) } });
  });

  it('leaves 1 km of a 10 km loop after a shortcut from 1 km to 9 km', () => {
    expect(new GuidedWalk(LOOP_10_KM).walkPath([0, 0], [1000, 0], [1000, 1000], [0, 1000]).remainingM).toBe(1000);
  });

  it('leaves 900 m at 100 m past a skipped summit spur', () => {
    expect(new GuidedWalk(SPUR_2600_M).walkPath([0, 0], [1100, 0]).remainingM).toBe(900);
  });

  it('gives a notice for a wrong turn onto a later leg of a figure of eight', () => {
    const walk = new GuidedWalk(FIGURE_OF_EIGHT_8_KM).walkPath([-1000, -1000], [-1000, 0], [0, 0], [0, -80]);

    expect(walk.alerts).toEqual(['jump']);
    expect(walk.instruction).toMatchObject({ kind: 'turn', jumpM: expect.closeTo(4050, -2) });
  });

  it('gives the skipped part back when that wrong turn is corrected', () => {
    const walk = new GuidedWalk(FIGURE_OF_EIGHT_8_KM).walkPath([-1000, -1000], [-1000, 0], [0, 0], [0, -80]);

    expect(walk.walkPath([0, -80], [0, 0], [100, 0]).remainingM).toBe(5900);
  });

  it('withdraws the notice after 90 s', () => {
    expect(new GuidedWalk(SPUR_2600_M).walkPath([0, 0], [1200, 0]).instruction).toMatchObject({ jumpM: null });
  });

  it('does not jump for a 3 s GPS spike onto another leg', () => {
    const walk = new GuidedWalk(createShape([0, 0], [2000, 0], [2000, 70], [0, 70])).walkPath([0, 0], [500, 0]);

    walk.visitPoints(repeatPoint(createPoint(500, 70), 4)).walkPath([505, 0], [600, 0]);

    expect(walk.alerts).toEqual([]);
  });
});

describe('a loop that is joined halfway', () => {
  it('has its whole length remaining', () => {
    expect(new GuidedWalk(LOOP_10_KM).walkPath([2500, 2500]).remainingM).toBe(10_000);
  });

  it('continues past its start without a notice', () => {
    const walk = new GuidedWalk(LOOP_10_KM).walkPath([2500, 2500], [0, 2500], [0, 0], [500, 0]);

    expect(walk).toMatchObject({ remainingM: 4500, alerts: [] });
  });

  it('is on route in the gap between its end and its start', () => {
    const route = createShape([0, 0], [1000, 0], [1000, 1000], [0, 1000], [0, 99]);

    expect(new GuidedWalk(route).walkPath([0, 1000], [0, 0], [100, 0]).alerts).toEqual([]);
  });

  it('arrives back at the join', () => {
    const walk = new GuidedWalk(LOOP_10_KM).walkPath([2500, 2500], [0, 2500], [0, 0], [2500, 0], [2500, 2500]);

    expect(walk.instruction.kind).toBe('arrived');
  });

  it('starts afresh at its start when it was only crossed on the way there', () => {
    const walk = new GuidedWalk(LOOP_10_KM).walkPath([2600, 1300], [200, 200], [0, 0], [1000, 0]);

    expect(walk.remainingM).toBe(9000);
  });
});

describe('walking backwards', () => {
  it('adds the distance walked back for a dropped glove', () => {
    expect(new GuidedWalk(STRAIGHT_4_KM).walkPath([0, 0], [1000, 0], [700, 0]).remainingM).toBe(3300);
  });

  it('gives no notice for 50 m', () => {
    expect(new GuidedWalk(STRAIGHT_4_KM).walkPath([0, 0], [1000, 0], [950, 0]).alerts).toEqual([]);
  });

  it('gives one wrong-way notice for 300 m', () => {
    expect(new GuidedWalk(STRAIGHT_4_KM).walkPath([0, 0], [1000, 0], [700, 0]).alerts).toEqual(['wrongWay']);
  });

  it('withdraws the notice when the walker turns round', () => {
    expect(new GuidedWalk(STRAIGHT_4_KM).walkPath([1000, 0], [700, 0], [750, 0]).instruction.kind).toBe('turn');
  });

  it('gives no notice on recovering from a GPS spike along the route', () => {
    const walk = new GuidedWalk(STRAIGHT_4_KM).walkPath([0, 0], [500, 0]).walkPath([600, 0], [602, 0]);

    expect(walk.walkPath([505, 0], [520, 0]).alerts).toEqual([]);
  });

  it('keeps the whole of a loop that is walked the wrong way from its start', () => {
    const walk = new GuidedWalk(LOOP_10_KM).walkPath([0, 0], [0, 1000]);

    expect(walk).toMatchObject({ remainingM: 10_000, alerts: ['wrongWay'], instruction: { kind: 'wrongWay' } });
  });
});

describe('reversing the route', () => {
  it('counts what was walked the wrong way round a loop', () => {
    const walk = new GuidedWalk(LOOP_10_KM).walkPath([0, 0], [0, 1000]).reverseRoute();

    expect(walk.walkPath([0, 1000], [0, 1500])).toMatchObject({ remainingM: 8500, alerts: ['wrongWay'] });
  });

  it('leads back to the start from 2 km round a loop', () => {
    const walk = new GuidedWalk(LOOP_10_KM).walkPath([0, 0], [2000, 0]).reverseRoute();

    expect(walk.walkPath([2000, 0], [1500, 0])).toMatchObject({ remainingM: 1500, alerts: [] });
  });

  it('leads back to the join of a loop with a gap', () => {
    const walk = new GuidedWalk(OPEN_LOOP_5_KM).walkPath([1250, 0], [1250, 1000]).reverseRoute();

    expect(walk.walkPath([1250, 1000], [1250, 600])).toMatchObject({ remainingM: 600, alerts: [] });
  });

  it('counts the stem of a lollipop whose head is walked the wrong way', () => {
    const walk = new GuidedWalk(LOLLIPOP_6_KM).walkPath([-1000, 0], [0, 0], [0, 300]);

    expect(walk.reverseRoute().remainingM).toBe(4700);
  });
});

describe.each(Object.entries({ OUT_AND_BACK_2_KM, OPEN_LOOP_5_KM, LOLLIPOP_6_KM, FIGURE_OF_EIGHT_8_KM, SPUR_2600_M }))(
  '%s with 5 m of noise',
  (_name, shape) => {
    const route = createWalk({ geometry: createLineString(createPoints(...shape)) });

    it('has no alert, and progress within 200 m, with fixes from 1 s to 60 s apart', () => {
      const property = fc.property(fc.integer({ min: 1, max: 60 }), fc.integer(), (intervalS, seed) => {
        const { alerts, maxErrorM } = simulateWalk(route, intervalS, createRandom(seed));

        expect(alerts).toEqual([]);
        expect(maxErrorM).toBeLessThan(200);
      });

      fc.assert(property, { seed: 1, numRuns: 30 });
    });
  },
);
