import { useState } from 'react';

import type { Size } from '../../utils/zoomGeometry';

export type ImageLoads = {
  /** The decoded size of each photo by id, for services that report no dimensions. */
  sizes: Partial<Record<string, Size>>;
  failedPhotoIds: string[];
  recordLoad: (photoId: string, size: Size) => void;
  recordFailure: (photoId: string) => void;
  retryFailures: () => void;
};

/** Tracks the outcome of loading each photo's large rendition. */
export function useImageLoads(): ImageLoads {
  const [sizes, setSizes] = useState<ImageLoads['sizes']>({});
  const [failedPhotoIds, setFailedPhotoIds] = useState<string[]>([]);
  return {
    sizes,
    failedPhotoIds,
    recordLoad: (photoId, { width, height }) =>
      setSizes((current) => ({ ...current, [photoId]: { width, height } })),
    recordFailure: (photoId) => setFailedPhotoIds((current) => [...current, photoId]),
    retryFailures: () => setFailedPhotoIds([]),
  };
}
