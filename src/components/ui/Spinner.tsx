import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '../../config/theme';
import { useThemeColors } from '../../hooks/useThemeColors';

type SpinnerProps = { label?: string; color?: ColorToken };

export function Spinner({ label = 'Loading', color = 'secondary' }: SpinnerProps) {
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
