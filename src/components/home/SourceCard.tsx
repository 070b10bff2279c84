import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { Text } from '../ui/Text';

type SourceCardProps = {
  title: string;
  subtitle: string;
  isWarning?: boolean;
  onPress: () => void;
  /** The cover. */
  children: ReactNode;
};

export function SourceCard({ title, subtitle, isWarning, onPress, children }: SourceCardProps) {
  const isCompact = useLayout() === 'compact';
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      className={`active:opacity-80 ${isCompact ? 'w-[156px]' : 'w-[228px]'}`}
    >
      <View className="aspect-[13/9]">{children}</View>
      <Text variant="strong" numberOfLines={1} className="pt-2">
        {title}
      </Text>
      <Text variant="secondary" color={isWarning ? 'danger' : 'secondary'} numberOfLines={1}>
        {subtitle}
      </Text>
    </Pressable>
  );
}
