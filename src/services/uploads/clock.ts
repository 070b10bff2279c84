export type CancelTimer = () => void;

export type Clock = {
  now(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
