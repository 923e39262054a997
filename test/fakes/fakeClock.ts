import type { Clock } from '@/services/clock';

export const DEFAULT_TIME_MS = Date.parse('2027-01-09T10:00:00Z');

interface Timer {
  dueTimeMs: number;
  onTimeout: () => void;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private timeMs = DEFAULT_TIME_MS) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  scheduleTimeout(onTimeout: () => void, delayMs: number): () => void {
    const timer = { dueTimeMs: this.timeMs + delayMs, onTimeout };
    this.timers.add(timer);

    return () => void this.timers.delete(timer);
  }

  /** Runs every timer that is due by timeMs, in order. */
  setTime(timeMs: number): void {
    for (let timer = this.findDueTimer(timeMs); timer; timer = this.findDueTimer(timeMs)) {
      this.timers.delete(timer);
      this.timeMs = timer.dueTimeMs;
      timer.onTimeout();
    }

    this.timeMs = timeMs;
  }

  advanceTime(durationMs: number): void {
    this.setTime(this.timeMs + durationMs);
  }

  private findDueTimer(timeMs: number): Timer | undefined {
    const dueTimers = [...this.timers].filter((timer) => timer.dueTimeMs <= timeMs);

    return dueTimers.sort((first, second) => first.dueTimeMs - second.dueTimeMs).at(0);
  }
}
