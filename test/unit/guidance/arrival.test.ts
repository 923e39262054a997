import { createPoints } from '@/test/support/coordinates';

import { GuidedWalk } from './guidedWalk';
import { createShape, STRAIGHT_4_KM, type Offset } from './routeShapes';

describe('arrival', () => {
  it('is not offered 30 m before the finish', () => {
    expect(new GuidedWalk(STRAIGHT_4_KM).walkPath([3000, 0], [3970, 0]).instruction.kind).toBe('turn');
  });

  it('is offered at the finish, and does not end the walk', () => {
    const walk = new GuidedWalk(STRAIGHT_4_KM).walkPath([3000, 0], [3980, 0]);

    expect(walk).toMatchObject({ instruction: { kind: 'arrived' }, guidance: { state: 'active' } });
  });

  it('stays on offer while the walker moves about near the finish', () => {
    expect(new GuidedWalk(STRAIGHT_4_KM).walkPath([3000, 0], [3980, 0], [3950, 0]).instruction.kind).toBe('arrived');
  });

  it('is offered when the finish is passed between two fixes 60 s apart', () => {
    const points = createPoints([3880, 0], [3960, 0], [4045, 0]);

    const walk = new GuidedWalk(STRAIGHT_4_KM).visitPoints(points, { intervalS: 60 });

    expect(walk).toMatchObject({ instruction: { kind: 'arrived' }, remainingM: 0 });
  });

  it('is not offered when the route is left sideways 60 m before the finish', () => {
    const points = createPoints([3860, 0], [3940, 0], [3940, 80]);

    expect(new GuidedWalk(STRAIGHT_4_KM).visitPoints(points, { intervalS: 60 }).instruction.kind).toBe('turn');
  });

  it('is not offered for a GPS spike beyond the finish', () => {
    const walk = new GuidedWalk(STRAIGHT_4_KM).walkPath([3800, 0], [3900, 0]);

    expect(walk.walkPath([4100, 0]).instruction.kind).toBe('turn');
  });

  it('is offered where a recorded route ends with 400 m of jitter in a car park', () => {
    const jitter = Array.from({ length: 40 }, (_, index): Offset => [1000, index % 2 === 0 ? 10 : 0]);
    const route = createShape([0, 0], [1000, 0], ...jitter);

    expect(new GuidedWalk(route).walkPath([0, 0], [1000, 0]).instruction.kind).toBe('arrived');
  });

  it('is not offered where the route passes its finish before a last circuit', () => {
    const route = createShape([0, 0], [1200, 0], [1200, 200], [1000, 200], [1000, 0]);

    expect(new GuidedWalk(route).walkPath([0, 0], [1000, 0]).instruction.kind).toBe('turn');
  });
});
