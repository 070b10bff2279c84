import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ChipProps = {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Without it the chip is a static label. */
  onPress?: () => void;
  role?: 'button' | 'radio' | 'link';
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
};

/** The pill is 34 high inside a 44-high touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  icon,
  trailingIcon,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  isSelected = false,
  isDisabled = false,
}: ChipProps) {
  const color = isSelected ? 'background' : 'primary';
  const pill = (
    <View
      className={`min-h-[34px] flex-row items-center gap-1.5 rounded-full px-3 py-0.5 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </View>
  );

  if (!onPress) return <View className="min-h-11 max-w-full justify-center py-1">{pill}</View>;

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-11 max-w-full justify-center py-1 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      {pill}
    </Pressable>
  );
}
