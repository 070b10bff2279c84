import { View } from 'react-native';

import type { ImageReference } from '../../hooks/useImageSource';
import { Icon, type IconName } from '../ui/Icon';
import { RemoteImage } from './RemoteImage';

type ThumbnailProps = ImageReference & { icon?: IconName; className?: string };

/** A rounded image over an icon, which shows when the image is absent or fails. */
export function Thumbnail({
  icon = 'image-outline',
  className = 'h-16 w-16 rounded-xl',
  ...reference
}: ThumbnailProps) {
  return (
    <View className={`items-center justify-center overflow-hidden bg-surface ${className}`}>
      <Icon name={icon} size={24} color="secondary" />
      <RemoteImage {...reference} />
    </View>
  );
}
