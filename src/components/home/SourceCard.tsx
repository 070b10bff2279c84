import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { Text } from '../ui/Text';

const COMPACT_WIDTH = 156;
const WIDE_WIDTH = 228;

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
  const { fontScale } = useWindowDimensions();
  const width = isCompact ? Math.min(COMPACT_WIDTH * fontScale, WIDE_WIDTH) : WIDE_WIDTH;
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      className="active:opacity-80"
      style={{ width }}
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
