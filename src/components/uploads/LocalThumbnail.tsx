import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';

type ThumbnailFrameProps = { className: string; children?: ReactNode };

/** The icon shows through while the image loads, and for a format that the device cannot draw. */
export function ThumbnailFrame({ className, children }: ThumbnailFrameProps) {
  return (
    <View className={`items-center justify-center overflow-hidden bg-surface ${className}`}>
      <Icon name="image-outline" color="secondary" />
      {children}
    </View>
  );
}

export function LocalThumbnail({ uri, className }: { uri: string; className: string }) {
  return (
    <ThumbnailFrame className={className}>
      <Image
        source={uri}
        recyclingKey={uri}
        cachePolicy="memory"
        alt=""
        style={StyleSheet.absoluteFill}
      />
    </ThumbnailFrame>
  );
}
