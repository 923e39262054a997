import { createLineString } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import { findNewAlert, type AlertKind } from '@/domain/guidance/alerts';
import {
  getDistanceRemainingM,
  reverseGuidance,
  startGuidance,
  updateGuidance,
  type GuidanceState,
} from '@/domain/guidance/guidance';
import { createIndexedRoute, type IndexedRoute } from '@/domain/guidance/indexedRoute';
import { getInstruction, type Instruction } from '@/domain/guidance/instruction';
import type { LocationFix } from '@/domain/guidance/types';
import type { Turn } from '@/domain/walks/types';
import { DEFAULT_TIME_MS } from '@/test/fakes/fakeClock';
import { createPoints } from '@/test/support/coordinates';
import { createFixes, samplePath, type FixOptions } from '@/test/support/fixes';
import { createWalk } from '@/test/support/routes';

import type { Offset } from './routeShapes';

function indexRoute(offsetsM: Offset[], turns: Turn[] = []): IndexedRoute {
  return createIndexedRoute(createWalk({ geometry: createLineString(createPoints(...offsetsM)), turns }));
}

/** Feeds fixes to the pure guidance functions, and keeps the resulting state. */
export class GuidedWalk {
  route: IndexedRoute;
  guidance = startGuidance(DEFAULT_TIME_MS);
  timeMs = DEFAULT_TIME_MS;
  readonly alerts: AlertKind[] = [];

  constructor(
    private readonly offsetsM: Offset[],
    turns?: Turn[],
  ) {
    this.route = indexRoute(offsetsM, turns);
  }

  /** To the nearest 10 m. */
  get remainingM(): number {
    return Math.round(getDistanceRemainingM(this.route, this.guidance) / 10) * 10;
  }

  get instruction(): Instruction {
    return getInstruction(this.route, this.guidance);
  }

  applyTransition(transition: (guidance: GuidanceState, timeMs: number) => GuidanceState): this {
    const previous = this.guidance;
    this.guidance = transition(previous, this.timeMs);

    const alert = findNewAlert(previous, this.guidance);
    if (alert) this.alerts.push(alert);
    return this;
  }

  applyFix(fix: LocationFix): this {
    this.timeMs = Math.max(this.timeMs, fix.timestampMs);

    return this.applyTransition((guidance) => updateGuidance(this.route, guidance, fix));
  }

  /** Applies one fix at each of points, the first of them one interval from now. */
  visitPoints(points: Coordinate[], { intervalS = 1, accuracyM }: FixOptions = {}): this {
    const startMs = this.timeMs + intervalS * 1000;
    for (const fix of createFixes(points, { intervalS, accuracyM, startMs })) this.applyFix(fix);

    return this;
  }

  walkPath(...offsetsM: Offset[]): this {
    return this.visitPoints(samplePath(createPoints(...offsetsM)));
  }

  advanceTime(durationS: number): this {
    this.timeMs += durationS * 1000;

    return this;
  }

  reverseRoute(): this {
    this.guidance = reverseGuidance(this.route, this.guidance);
    this.route = indexRoute([...this.offsetsM].reverse());

    return this;
  }
}
