import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { PhotoSource } from '../../services/photos/photoSource';

/** Returns the function that scrolls the grid of `source` to a photo. */
export function useReportViewedPhoto(): (source: PhotoSource, photoId: string) => void {
  return useServices().viewedPhotoChannel.publish;
}

export function useViewedPhotoListener(source: PhotoSource, listener: (id: string) => void): void {
  const { viewedPhotoChannel } = useServices();
  const onPhotoViewed = useEffectEvent(listener);
  useEffect(
    () => viewedPhotoChannel.subscribe(source, (photoId) => onPhotoViewed(photoId)),
    [viewedPhotoChannel, source],
  );
}
