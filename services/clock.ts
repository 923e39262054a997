export interface Clock {
  getTimeMs(): number;
  /** Calls onTimeout once, after delayMs of this clock's time. Returns the cancel function. */
  scheduleTimeout(onTimeout: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),

  scheduleTimeout(onTimeout, delayMs) {
    const timerId = setTimeout(onTimeout, delayMs);
    return () => clearTimeout(timerId);
  },
};
