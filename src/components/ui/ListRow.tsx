import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsRowStacked } from '../../hooks/useScaledWindowWidth';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  /** A thumbnail or avatar in place of `icon`; the title is then bold. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. Not for another control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** A radio or checkbox row shows `isChecked` in place of the chevron. */
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
  hasDivider?: boolean;
};

/** A row without horizontal padding: its container supplies the page padding. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, onPress, role = 'button', isChecked, isDisabled } = props;
  const className = `min-h-[52px] flex-row items-center gap-3 py-2 ${props.hasDivider ? 'border-b border-border' : ''}`;

  if (!onPress) {
    return (
      <View className={className}>
        <ListRowContent {...props} />
      </View>
    );
  }

  return (
    <Pressable
      role={role}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      className={`${className} active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <ListRowContent {...props} />
    </Pressable>
  );
}

function ListRowContent(props: ListRowProps) {
  const { title, subtitle, value, icon, leading, trailing } = props;
  const color = props.isDestructive ? 'danger' : 'primary';
  const isValueBelow = useIsRowStacked() && !subtitle;
  const secondLine = isValueBelow ? value : subtitle;
  return (
    <>
      {leading ?? (icon && <Icon name={icon} color={color} />)}
      <View className="flex-1">
        <Text variant={leading ? 'strong' : 'body'} color={color} numberOfLines={2}>
          {title}
        </Text>
        {secondLine ? <Text variant="secondary">{secondLine}</Text> : null}
      </View>
      {value && !isValueBelow ? (
        <Text variant="secondary" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? <ListRowIndicator {...props} /> : trailing}
    </>
  );
}

function ListRowIndicator({ onPress, isChecked }: ListRowProps) {
  if (isChecked) return <Icon name="checkmark-circle" size={24} color="accent" />;
  if (isChecked === false) return <Icon name="ellipse-outline" size={24} color="secondary" />;
  return onPress ? <Icon name="chevron-forward" size={16} color="secondary" /> : null;
}
