import type { ImageProps } from 'expo-image';
import { useState } from 'react';
import { PixelRatio } from 'react-native';

import type { Photo } from '../../types/api';
import type { Size } from '../../types/size';
import { selectRenditionUrl } from '../../utils/renditions';
import { RemoteImage } from './RemoteImage';

type PhotoImageProps = Omit<ImageProps, 'source' | 'onLoad'> & Size & { photo: Photo };

/** The largest size at which each photo has loaded, whose rendition is in the image cache. */
const loadedSizes = new WeakMap<Photo, Size>();

/** Shows the smallest rendition of `photo` that covers `width` by `height` points. */
export function PhotoImage({ photo, width, height, ...props }: PhotoImageProps) {
  const pixelSize = {
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height),
  };

  function recordLoad(): void {
    if (height > (loadedSizes.get(photo)?.height ?? 0)) loadedSizes.set(photo, { width, height });
  }

  return (
    <RemoteImage
      url={selectRenditionUrl(photo, pixelSize)}
      pixelSize={pixelSize}
      accountId={photo.accountId}
      itemId={photo.id}
      onLoad={recordLoad}
      {...props}
    />
  );
}

/** Shows without a request when `photo` has loaded before; otherwise it is a `PhotoImage`. */
export function CachedPhotoImage(props: PhotoImageProps) {
  const [loadedSize] = useState(() => loadedSizes.get(props.photo));
  return <PhotoImage {...props} {...loadedSize} />;
}
