import { Pressable, View } from 'react-native';

import type { ColorToken } from '../../config/theme';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'primary', iconSize: 20 },
  plain: { className: '', color: 'primary', iconSize: 26 },
  overlay: { className: 'bg-toast/80', color: 'white', iconSize: 22 },
} as const;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` is for use on a photo or on the black viewer. */
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isDisabled = false,
}: IconButtonProps) {
  const appearance = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${appearance.className}`}
      >
        <Icon name={icon} size={appearance.iconSize} color={color ?? appearance.color} />
      </View>
    </Pressable>
  );
}
