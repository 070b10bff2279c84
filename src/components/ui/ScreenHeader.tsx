import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = {
  title: string;
  /** Shows a back arrow. Without `onBack` and `onClose`, the title is large. */
  onBack?: () => void;
  /** Shows a cross, for a modal screen. */
  onClose?: () => void;
  /** Actions at the end of the header. */
  children?: ReactNode;
};

export function ScreenHeader({ title, onBack, onClose, children }: ScreenHeaderProps) {
  const isLarge = !onBack && !onClose;
  return (
    <View className={`min-h-[60px] flex-row items-center py-2 pr-3.5 ${isLarge ? 'pl-4' : 'pl-1'}`}>
      {onBack && <IconButton icon="chevron-back" label="Back" variant="plain" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />}
      <Text
        role="heading"
        variant={isLarge ? 'title' : 'section'}
        numberOfLines={1}
        className="flex-1 pr-2"
      >
        {title}
      </Text>
      <View className="max-w-[55%] flex-row items-center gap-1">{children}</View>
    </View>
  );
}
