import { checkSignal, endGuidance, pauseGuidance, resumeGuidance } from '@/domain/guidance/guidance';
import { getInstructionWording } from '@/domain/guidance/instructionWording';
import { createPoint } from '@/test/support/coordinates';
import { repeatPoint, type FixOptions } from '@/test/support/fixes';

import { GuidedWalk } from './guidedWalk';
import { STRAIGHT_4_KM } from './routeShapes';

function startOnRoute(): GuidedWalk {
  return new GuidedWalk(STRAIGHT_4_KM).walkPath([0, 0], [100, 0]);
}

function applyOffsetFixes(walk: GuidedWalk, offsetM: number, fixCount: number, options: FixOptions = { intervalS: 4 }) {
  return walk.visitPoints(repeatPoint(createPoint(100, offsetM), fixCount), options);
}

function leaveRoute(): GuidedWalk {
  return applyOffsetFixes(startOnRoute(), 60, 3);
}

describe('leaving the route', () => {
  it('enters offRoute after three fixes at 41 m', () => {
    expect(applyOffsetFixes(startOnRoute(), 41, 3).guidance.state).toBe('offRoute');
  });

  it('stays active at 39 m', () => {
    expect(applyOffsetFixes(startOnRoute(), 39, 10).guidance.state).toBe('active');
  });

  it('stays active after two fixes at 60 m', () => {
    expect(applyOffsetFixes(startOnRoute(), 60, 2).guidance.state).toBe('active');
  });

  it('counts only consecutive fixes', () => {
    const walk = startOnRoute();

    for (const offsetM of [60, 60, 30, 60, 60]) applyOffsetFixes(walk, offsetM, 1);

    expect(walk.alerts).toEqual([]);
  });

  it('raises the alarm within 10 s at 60 m, at one fix a second', () => {
    expect(applyOffsetFixes(startOnRoute(), 60, 10, { intervalS: 1 }).alerts).toEqual(['departure']);
  });

  it('raises no alarm for a 3 s spike', () => {
    expect(applyOffsetFixes(startOnRoute(), 60, 4, { intervalS: 1 }).walkPath([105, 0], [130, 0]).alerts).toEqual([]);
  });

  it('raises no alarm for three fixes 70 m off with 100 m accuracy', () => {
    expect(applyOffsetFixes(startOnRoute(), 70, 3, { intervalS: 4, accuracyM: 100 }).alerts).toEqual([]);
  });

  it('does not restart the count at a poor fix', () => {
    const walk = applyOffsetFixes(applyOffsetFixes(startOnRoute(), 60, 2), 0, 1, { accuracyM: 100 });

    expect(applyOffsetFixes(walk, 60, 1).guidance.state).toBe('offRoute');
  });

  it('gives the distance and direction back', () => {
    expect(getInstructionWording(leaveRoute().instruction, 'metric')).toEqual({
      title: 'Off route',
      body: 'The route is 60 m to the south',
    });
  });
});

describe('returning to the route', () => {
  it('clears the alarm at 24 m', () => {
    expect(applyOffsetFixes(leaveRoute(), 24, 1).guidance.state).toBe('active');
  });

  it('keeps the alarm at 26 m', () => {
    expect(applyOffsetFixes(leaveRoute(), 26, 10).guidance.state).toBe('offRoute');
  });

  it('does not clear the alarm with a poor fix', () => {
    expect(applyOffsetFixes(leaveRoute(), 0, 1, { accuracyM: 51 }).guidance.state).toBe('offRoute');
  });

  it('alerts once for each departure', () => {
    const walk = startOnRoute();

    for (const offsetM of [60, 30, 60, 0, 60]) applyOffsetFixes(walk, offsetM, 5);

    expect(walk.alerts).toEqual(['departure', 'departure']);
  });
});

describe('before the route is reached', () => {
  it('applies the off-route rule from the first fix', () => {
    expect(applyOffsetFixes(new GuidedWalk(STRAIGHT_4_KM), 200, 3).guidance.state).toBe('offRoute');
  });

  it('reads "Not on the route yet"', () => {
    const { instruction } = applyOffsetFixes(new GuidedWalk(STRAIGHT_4_KM), 200, 3);

    expect(getInstructionWording(instruction, 'metric').title).toBe('Not on the route yet');
  });

  it('has the whole route remaining', () => {
    expect(new GuidedWalk(STRAIGHT_4_KM).walkPath([0, 200], [1000, 200]).remainingM).toBe(4000);
  });
});

describe('a weak signal', () => {
  it('is not reported after 29 s without a fix', () => {
    expect(startOnRoute().advanceTime(29).applyTransition(checkSignal).alerts).toEqual([]);
  });

  it('is reported after 30 s of poor fixes', () => {
    const walk = applyOffsetFixes(startOnRoute(), 0, 30, { accuracyM: 100 });

    expect(walk.applyTransition(checkSignal).instruction.kind).toBe('weakSignal');
  });

  it('alerts once however long it lasts', () => {
    const walk = startOnRoute().advanceTime(30).applyTransition(checkSignal);

    expect(walk.advanceTime(600).applyTransition(checkSignal).alerts).toEqual(['signalLoss']);
  });

  it('ends with the next good fix', () => {
    const walk = startOnRoute().advanceTime(30).applyTransition(checkSignal);

    expect(walk.walkPath([120, 0]).instruction.kind).toBe('turn');
  });

  it('keeps the last known way back while off route', () => {
    const { instruction } = leaveRoute().advanceTime(30).applyTransition(checkSignal);

    expect(getInstructionWording(instruction, 'metric').body).toBe('Weak GPS signal. The route was 60 m to the south');
  });
});

describe('a pause', () => {
  it('works from offRoute', () => {
    expect(leaveRoute().applyTransition(pauseGuidance).guidance.state).toBe('paused');
  });

  it('warns of nothing', () => {
    const walk = applyOffsetFixes(startOnRoute().applyTransition(pauseGuidance), 200, 20);

    expect(walk.applyTransition(checkSignal).alerts).toEqual([]);
  });

  it('warns again on resuming away from the route', () => {
    const walk = leaveRoute().applyTransition(pauseGuidance).applyTransition(resumeGuidance);

    expect(applyOffsetFixes(walk, 60, 3).alerts).toEqual(['departure', 'departure']);
  });

  it('shows no old turn on resuming, until a fix arrives', () => {
    const walk = startOnRoute().applyTransition(pauseGuidance).advanceTime(600);

    expect(walk.applyTransition(resumeGuidance).instruction.kind).toBe('locating');
  });

  it('is closed by End', () => {
    const walk = startOnRoute().applyTransition(pauseGuidance).advanceTime(600).applyTransition(endGuidance);

    expect(walk.guidance.pauses).toEqual([[walk.timeMs - 600_000, walk.timeMs]]);
  });
});

it('ends from offRoute', () => {
  expect(leaveRoute().applyTransition(endGuidance).guidance.state).toBe('ended');
});
