import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../config/theme';

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getThemeColors(): ThemeColors {
  return Appearance.getColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns the colour tokens, for props that cannot take a class name. */
export function useThemeColors(): ThemeColors {
  return useSyncExternalStore(subscribeToAppearance, getThemeColors);
}
