import type { ImageProps } from 'expo-image';
import { PixelRatio } from 'react-native';

import type { Photo } from '../../types/api';
import { selectRenditionUrl } from '../../utils/renditions';
import { RemoteImage } from './RemoteImage';

type PhotoImageProps = Omit<ImageProps, 'source'> & { photo: Photo; width: number; height: number };

/** Shows the smallest rendition of `photo` that covers `width` by `height` points. */
export function PhotoImage({ photo, width, height, ...props }: PhotoImageProps) {
  const pixelSize = {
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height),
  };
  return (
    <RemoteImage
      url={selectRenditionUrl(photo, pixelSize)}
      pixelSize={pixelSize}
      accountId={photo.accountId}
      itemId={photo.id}
      {...props}
    />
  );
}
