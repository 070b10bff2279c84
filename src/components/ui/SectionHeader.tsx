import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

type SectionHeaderProps = {
  title: string;
  action?: {
    label: string;
    accessibilityLabel?: string;
    /** Omits the chevron, which promises another screen. */
    isImmediate?: boolean;
    onPress: () => void;
  };
  className?: string;
};

export function SectionHeader({ title, action, className = '' }: SectionHeaderProps) {
  return (
    <View className={`mt-3 min-h-11 flex-row items-center justify-between gap-3 ${className}`}>
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          className="min-h-11 min-w-11 flex-row items-center justify-end gap-0.5 active:opacity-60"
        >
          <Text variant="secondary">{action.label}</Text>
          {!action.isImmediate && <Icon name="chevron-forward" size={14} color="secondary" />}
        </Pressable>
      )}
    </View>
  );
}
