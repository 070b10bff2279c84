import { useState } from 'react';

import type { Size } from '../../types/size';
import { useReachabilityChange } from '../offline/useReachabilityChange';

export type ImageLoads = {
  /** The decoded size of each loaded photo by id. Some services report no dimensions. */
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
  const retryFailures = (): void => setFailedPhotoIds([]);
  useReachabilityChange(retryFailures);

  return {
    sizes,
    failedPhotoIds,
    recordLoad: (photoId, { width, height }) =>
      setSizes((current) => ({ ...current, [photoId]: { width, height } })),
    recordFailure: (photoId) => setFailedPhotoIds((current) => [...current, photoId]),
    retryFailures,
  };
}
