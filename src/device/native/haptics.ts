import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticsAdapter } from '../haptics';

export const nativeHaptics: HapticsAdapter = {
  playTick: () => void impactAsync(ImpactFeedbackStyle.Light),
};
