export interface Clock {
  getTimeMs(): number;
  /** Calls onTimeout once, after delayMs of this clock's time. Returns the cancel function. */
  startTimer(onTimeout: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),

  startTimer(onTimeout, delayMs) {
    const timerId = setTimeout(onTimeout, delayMs);
    return () => clearTimeout(timerId);
  },
};
