import { formatDistance } from '@/domain/format/units';
import type { WatchArrow, WatchState } from '@/services/watchLink';

const ARROW_SYMBOLS: Record<WatchArrow, string> = {
  left: '←',
  'bear left': '↖',
  straight: '↑',
  'bear right': '↗',
  right: '→',
  'turn back': '↶',
  finish: '⚑',
};

export function WatchPreview({ state, isReachable }: { state: WatchState | null; isReachable: boolean }) {
  const [symbol, title, detail] = describeWatchState(state, isReachable);

  return (
    <div className={state?.offRoute && isReachable ? 'watch off-route' : 'watch'} aria-label="Apple Watch">
      <span className="symbol">{symbol}</span>
      <strong>{title}</strong>
      {detail}
    </div>
  );
}

function describeWatchState(
  state: WatchState | null,
  isReachable: boolean,
): [symbol: string, title: string, detail: string] {
  if (!state || state.phase === 'idle') return ['▲', 'No walk', 'Start one on your iPhone'];
  if (state.phase === 'finished') return ['✓', 'Finished', 'The summary is on your iPhone'];
  if (state.phase === 'paused') return ['‖', 'Paused', 'Resume on your iPhone'];
  if (!isReachable) return ['?', 'No update', 'Check your iPhone'];
  if (state.offRoute) return ['⚠', 'Off route', state.instruction];
  if (state.distanceToTurnM === null || state.arrow === null) return ['⌖', 'Waiting', state.instruction];

  return [ARROW_SYMBOLS[state.arrow], formatDistance(state.distanceToTurnM, state.units), state.instruction];
}
