import { View } from 'react-native';

import type { ColorToken } from '../../config/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

type NoteProps = { text: string; icon?: IconName; color?: ColorToken };

export function Note({
  text,
  icon = 'information-circle-outline',
  color = 'secondary',
}: NoteProps) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text variant="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
