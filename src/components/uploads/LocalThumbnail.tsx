import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';

/** The icon shows through while the image loads, and for a format that the device cannot draw. */
export function LocalThumbnail({ uri, className }: { uri: string; className: string }) {
  return (
    <View className={`items-center justify-center overflow-hidden bg-surface ${className}`}>
      <Icon name="image-outline" size={24} color="secondary" />
      <Image
        source={uri}
        recyclingKey={uri}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
