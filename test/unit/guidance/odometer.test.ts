import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { pauseGuidance, resumeGuidance } from '@/domain/guidance/guidance';
import { DEFAULT_TIME_MS } from '@/test/fakes/fakeClock';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { addNoise, repeatPoint, samplePath } from '@/test/support/fixes';
import { createRandom } from '@/test/support/random';

import { GuidedWalk } from './guidedWalk';
import { STRAIGHT_4_KM } from './routeShapes';

/** To the nearest 100 m, because distance is added in steps. */
function getWalkedM({ guidance }: GuidedWalk): number {
  return Math.round(guidance.odometer.distanceM / 100) * 100;
}

it.each([1, 10, 60])('measures 4 km to within 5%% with 5 m of noise and a fix every %i s', (intervalS) => {
  const points = addNoise(samplePath(createPoints(...STRAIGHT_4_KM), intervalS), 5, createRandom(1));

  const walk = new GuidedWalk(STRAIGHT_4_KM).visitPoints(points, { intervalS });

  expect(Math.abs(walk.guidance.odometer.distanceM - 4000)).toBeLessThan(200);
});

it('adds no distance for an hour-old first fix 20 km away', () => {
  const staleFix = { point: createPoint(20_000, 0), accuracyM: 5, timestampMs: DEFAULT_TIME_MS - 3_600_000 };

  expect(getWalkedM(new GuidedWalk(STRAIGHT_4_KM).applyFix(staleFix).walkPath([0, 0], [500, 0]))).toBe(500);
});

it('recovers from a fresh first fix that is 20 km wrong', () => {
  expect(getWalkedM(new GuidedWalk(STRAIGHT_4_KM).walkPath([20_000, 0]).walkPath([0, 0], [540, 0]))).toBe(500);
});

it.each<[string, Coordinate, number]>([
  ['at 0,0', [0, 0], 5],
  ['with no coordinates', [NaN, NaN], 5],
  ['with a negative accuracy', createPoint(0, 0), -1],
])('ignores a fix %s, so it adds no distance', (_description, point, accuracyM) => {
  const walk = new GuidedWalk(STRAIGHT_4_KM);
  const { guidance } = walk;

  expect(walk.visitPoints([point], { accuracyM }).guidance).toBe(guidance);
});

it('ignores a fix that is older than the last', () => {
  const walk = new GuidedWalk(STRAIGHT_4_KM).walkPath([0, 0], [500, 0]);
  const { guidance } = walk;

  walk.applyFix({ point: createPoint(400, 0), accuracyM: 5, timestampMs: walk.timeMs - 80_000 });

  expect(walk.guidance).toBe(guidance);
});

it('adds no distance for a 10 s spike of 2 km', () => {
  const walk = new GuidedWalk(STRAIGHT_4_KM).walkPath([0, 0], [500, 0]);

  walk.visitPoints(repeatPoint(createPoint(500, 2000), 10)).walkPath([510, 0], [1000, 0]);

  expect(getWalkedM(walk)).toBe(1000);
});

it('adds no distance for a drive at 12 m/s', () => {
  const points = Array.from({ length: 200 }, (_, index) => createPoint(index * 12, 0));

  expect(getWalkedM(new GuidedWalk(STRAIGHT_4_KM).visitPoints(points))).toBe(0);
});

it('adds under 50 m in 20 minutes of standing with jitter of up to 8 m', () => {
  const random = createRandom(1);
  const points = repeatPoint(createPoint(0, 0), 1200).map((point) =>
    offsetCoordinate(point, random() * 8, random() * 360),
  );

  expect(new GuidedWalk(STRAIGHT_4_KM).visitPoints(points).guidance.odometer.distanceM).toBeLessThan(50);
});

it('adds no distance for what is walked during a pause', () => {
  const walk = new GuidedWalk(STRAIGHT_4_KM).walkPath([0, 0], [500, 0]).applyTransition(pauseGuidance);

  walk.walkPath([500, 0], [800, 0]).applyTransition(resumeGuidance).walkPath([800, 0], [1020, 0]);

  expect(getWalkedM(walk)).toBe(700);
});
