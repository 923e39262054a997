import type { TimeInterval } from './types';

/** The time from startMs to endMs, less the pauses. */
export function getRecordedDurationS(startMs: number, endMs: number, pauses: readonly TimeInterval[]): number {
  const pausedMs = pauses.reduce((sumMs, [fromMs, toMs]) => sumMs + Math.max(0, Math.min(toMs, endMs) - fromMs), 0);

  return Math.max(0, endMs - startMs - pausedMs) / 1000;
}
