import type { UnitSystem } from '@/domain/format/units';
import type { TurnArrow } from '@/domain/guidance/indexedRoute';

export interface WatchState {
  phase: 'idle' | 'walking' | 'paused' | 'finished';
  /** null when no turn is being counted down, as when off route. */
  distanceToTurnM: number | null;
  arrow: TurnArrow | null;
  offRoute: boolean;
  /** Unique to one departure from the route, so that the watch plays its haptic once. null while on route. */
  offRouteEventId: string | null;
  /** Unique to one loss of GPS, for the same purpose. null while the signal is good. */
  weakSignalEventId: string | null;
  /** The turn instruction, or the way back to the route. */
  instruction: string;
  distanceRemainingM: number | null;
  units: UnitSystem;
  timestampMs: number;
}

export type WatchStatus = 'notPaired' | 'appNotInstalled' | 'installed';

export interface WatchLink {
  getStatus(): Promise<WatchStatus>;
  /** Opens the watch app and starts the workout session that keeps it running with the wrist down. */
  launchWatchApp(): Promise<void>;
  /** Never rejects. While the watch is unreachable, only the latest state is kept for it. */
  sendState(state: WatchState): Promise<'acknowledged' | 'queued'>;
}
