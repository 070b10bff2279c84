import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-button', color: 'white' },
  secondary: { className: 'bg-surface', color: 'primary' },
  danger: { className: 'bg-surface', color: 'danger' },
  plain: { className: '', color: 'accent' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps) {
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-xl px-5 py-2 active:opacity-70 ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
