import { useEffect, useEffectEvent } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { logCacheError } from '../../services/offline/logCacheError';
import type { Photo } from '../../types/api';
import { layOutRows } from '../../utils/justifiedRows';
import { selectRenditionUrl } from '../../utils/renditions';
import { useGridRowHeight } from '../useGridRowHeight';

/** Downloads the first screen of a full-width grid of `photos`, whose URLs must need no token. */
export function usePrefetchGridImages(photos: Photo[], isEnabled: boolean): void {
  const { imageCache } = useServices().device;
  const window = useWindowDimensions();
  const targetHeight = useGridRowHeight();

  const prefetchImages = useEffectEvent(() => {
    const rows = layOutRows(photos, { rowWidth: window.width, targetHeight });
    const urls = rows.slice(0, Math.ceil(window.height / targetHeight)).flatMap((row) =>
      row.tiles.map(({ item, width }) =>
        selectRenditionUrl(item, {
          width: PixelRatio.getPixelSizeForLayoutSize(width),
          height: PixelRatio.getPixelSizeForLayoutSize(row.height),
        }),
      ),
    );
    imageCache.prefetch(urls).catch(logCacheError);
  });

  const firstPhotoId = photos[0]?.id;
  useEffect(() => {
    if (isEnabled && firstPhotoId) prefetchImages();
  }, [isEnabled, firstPhotoId]);
}
