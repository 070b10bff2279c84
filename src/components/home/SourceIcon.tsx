import { View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';

export function SourceIcon({ name, size = 44 }: { name: IconName; size?: number }) {
  return (
    <View
      className="items-center justify-center rounded-full bg-highlight"
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size / 2} color="on-highlight" />
    </View>
  );
}
