import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '../../config/theme';
import { useThemeColors } from '../../hooks/useThemeColors';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** A decorative icon: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
