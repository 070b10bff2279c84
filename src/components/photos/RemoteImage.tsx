import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useImageSource, type ImageReference } from '../../hooks/useImageSource';

const FADE_DURATION_MS = 100;

export type RemoteImageProps = ImageReference & Omit<ImageProps, 'source'>;

/** An image from a service or from our server. It fills its parent, which carries the label. */
export function RemoteImage({ url, accountId, itemId, pixelSize, ...props }: RemoteImageProps) {
  const source = useImageSource({ url, accountId, itemId, pixelSize });
  return (
    <Image
      source={source}
      recyclingKey={itemId ?? url}
      transition={FADE_DURATION_MS}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
