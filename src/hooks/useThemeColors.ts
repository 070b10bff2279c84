import { Appearance } from 'react-native';
import { create } from 'zustand';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../config/theme';

// One listener serves every icon on screen.
const useAppearanceStore = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) =>
  useAppearanceStore.setState({ isDark: colorScheme === 'dark' }),
);

/** Returns the colour tokens, for props that cannot take a class name. */
export function useThemeColors(): ThemeColors {
  return useAppearanceStore((state) => state.isDark) ? DARK_COLORS : LIGHT_COLORS;
}
