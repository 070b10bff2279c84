import type { HapticsAdapter } from '../../../src/device/haptics';

/** A desktop browser has no haptic engine. */
export const previewHaptics: HapticsAdapter = { playTick: () => undefined };
