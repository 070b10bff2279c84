import type { HapticsAdapter } from '../../src/device/haptics';

export function createFakeHaptics() {
  return { playTick: jest.fn() } satisfies HapticsAdapter;
}
