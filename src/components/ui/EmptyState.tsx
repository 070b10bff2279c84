import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** In a shorter window, such as a phone's in landscape, the icon would push the action out of view. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 480;

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <ScrollView
      contentContainerClassName="grow items-center justify-center px-8 py-4"
      keyboardShouldPersistTaps="handled"
    >
      {hasIcon && (
        <View className="mb-5 h-20 w-20 items-center justify-center rounded-full bg-surface">
          <Icon name={icon} size={36} color="secondary" />
        </View>
      )}
      <Text role="heading" variant="section" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-sm pt-1.5 text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-6 min-w-40" />}
    </ScrollView>
  );
}
