import type { TurnArrow } from '@/domain/guidance/indexedRoute';
import { formatDistanceRemaining, formatTurnDistance } from '@/domain/guidance/instructionWording';

import type { WatchState } from './watchLink';

export type WatchSymbol = TurnArrow | 'idle' | 'paused' | 'finished' | 'offRoute' | 'searching';

/** What the watch receives. The phone words it, so that units and texts are not written a second time in Swift. */
export interface WatchMessage {
  phase: WatchState['phase'];
  symbol: WatchSymbol;
  title: string;
  detail: string;
  remainingText: string | null;
  offRouteEventId: string | null;
  weakSignalEventId: string | null;
  timestampMs: number;
}

type WatchDisplay = Pick<WatchMessage, 'symbol' | 'title' | 'detail'>;

const PHASE_DISPLAYS = {
  idle: { symbol: 'idle', title: 'No walk', detail: 'Start one on your iPhone' },
  paused: { symbol: 'paused', title: 'Paused', detail: 'Resume on your iPhone' },
  finished: { symbol: 'finished', title: 'Walk finished', detail: 'Your summary is on your iPhone' },
} satisfies Record<string, WatchDisplay>;

export function createWatchMessage(state: WatchState): WatchMessage {
  const { phase, distanceRemainingM, units, offRouteEventId, weakSignalEventId, timestampMs } = state;
  const showsRemaining = distanceRemainingM !== null && phase !== 'finished' && !state.offRoute;
  const remainingText = showsRemaining ? formatDistanceRemaining(distanceRemainingM, units) : null;

  return { phase, ...getWatchDisplay(state), remainingText, offRouteEventId, weakSignalEventId, timestampMs };
}

function getWatchDisplay(state: WatchState): WatchDisplay {
  const { phase, arrow, distanceToTurnM, instruction, units } = state;

  if (phase !== 'walking') return PHASE_DISPLAYS[phase];
  if (state.offRoute) return { symbol: 'offRoute', title: 'Off route', detail: instruction };

  const symbol = arrow ?? 'searching';
  const isAtFinish = arrow === 'finish' && distanceToTurnM === 0;
  if (distanceToTurnM === null || isAtFinish) return { symbol, title: instruction, detail: '' };

  return { symbol, title: formatTurnDistance(distanceToTurnM, units), detail: instruction };
}
