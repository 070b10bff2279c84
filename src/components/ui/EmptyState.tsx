import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <ScrollView
      contentContainerClassName="grow items-center justify-center px-8 py-8"
      keyboardShouldPersistTaps="handled"
    >
      <View className="h-20 w-20 items-center justify-center rounded-full bg-surface">
        <Icon name={icon} size={36} color="secondary" />
      </View>
      <Text role="heading" variant="section" className="pt-5 text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-sm pt-1.5 text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-6 min-w-40" />}
    </ScrollView>
  );
}
