import { View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';

export function SourceIcon({ name }: { name: IconName }) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-highlight">
      <Icon name={name} color="on-highlight" />
    </View>
  );
}
