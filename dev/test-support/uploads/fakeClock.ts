import type { Clock } from '../../../src/services/uploads/clock';

export type FakeClock = Clock & {
  /** Fires the timers that fall due, in order, and lets their promises settle. */
  advanceTime(durationMs: number): Promise<void>;
  /** Changes the date, as the user can in the system settings. */
  shiftWallTime(offsetMs: number): void;
  countTimers(): number;
};

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createFakeClock(initialWallTime = 0): FakeClock {
  const timers = new Set<{ time: number; callback: () => void }>();
  let currentTime = 0;
  let wallTimeOffset = initialWallTime;

  const findDueTimer = (endTime: number) =>
    [...timers]
      .filter(({ time }) => time <= endTime)
      .sort((first, second) => first.time - second.time)[0];

  return {
    getMonotonicTime: () => currentTime,
    getWallTime: () => currentTime + wallTimeOffset,
    shiftWallTime(offsetMs) {
      wallTimeOffset += offsetMs;
    },
    countTimers: () => timers.size,
    startTimer(callback, delayMs) {
      const timer = { time: currentTime + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advanceTime(durationMs) {
      const endTime = currentTime + durationMs;
      await flushPromises();
      for (let timer = findDueTimer(endTime); timer; timer = findDueTimer(endTime)) {
        timers.delete(timer);
        currentTime = Math.max(currentTime, timer.time);
        timer.callback();
        await flushPromises();
      }
      currentTime = endTime;
    },
  };
}
