import { useWindowDimensions, View } from 'react-native';

import type { ColorToken } from '../../config/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

/** That of secondary text. The icon is centred on the first line. */
const LINE_HEIGHT = 19;

type NoteProps = { text: string; icon?: IconName; color?: ColorToken };

export function Note({
  text,
  icon = 'information-circle-outline',
  color = 'secondary',
}: NoteProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row gap-1.5">
      <View className="justify-center" style={{ height: LINE_HEIGHT * fontScale }}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text variant="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
