import type { WatchState } from '@/services/watchLink';
import { createWatchMessage, type WatchSymbol } from '@/services/watchMessage';

/** Characters in place of the watch's SF Symbols. */
const SYMBOL_CHARACTERS: Record<WatchSymbol, string> = {
  left: '←',
  'bear left': '↖',
  straight: '↑',
  'bear right': '↗',
  right: '→',
  'turn back': '↶',
  finish: '⚑',
  idle: '▲',
  paused: '‖',
  finished: '✓',
  offRoute: '⚠',
  searching: '◎',
};

const STALE_DISPLAY = {
  symbol: 'searching',
  title: 'No update',
  detail: 'Check your iPhone',
  remainingText: null,
} as const;

export function WatchPreview({ state, isReachable }: { state: WatchState | null; isReachable: boolean }) {
  if (!state) return <div className="watch" />;

  const isStale = !isReachable && state.phase === 'walking';
  const { symbol, title, detail, remainingText } = isStale ? STALE_DISPLAY : createWatchMessage(state);

  return (
    <div className={symbol === 'offRoute' ? 'watch off-route' : 'watch'} aria-label="Apple Watch">
      <span className="symbol">{SYMBOL_CHARACTERS[symbol]}</span>
      <strong>{title}</strong>
      <span>{detail}</span>
      <small>{remainingText}</small>
    </div>
  );
}
