import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

type AvatarProps = { name: string; url: string | null; size?: number };

/** A round picture over the name's initial, which shows when the picture is absent or fails. */
export function Avatar({ name, url, size = 44 }: AvatarProps) {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-highlight"
      style={{ width: size, height: size }}
    >
      <Text
        testID="initial"
        variant="strong"
        color="on-highlight"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {initial.toUpperCase()}
      </Text>
      {url && (
        <Image
          source={url}
          recyclingKey={url}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="absolute inset-0 rounded-full border border-primary/10" />
    </View>
  );
}
