export type CancelTimer = () => void;

export type Clock = {
  /** Milliseconds from an origin that changes at each launch. Setting the date does not affect it. */
  getMonotonicTime(): number;
  /** Milliseconds since the Unix epoch. */
  getWallTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
};

export const systemClock: Clock = {
  getMonotonicTime: () => performance.now(),
  getWallTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
