import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Photo, PhotoDetails } from '../../types/api';
import { usePhotoMetadata } from '../photos/usePhotoMetadata';

const SETTLE_DELAY_MS = 400;

/** Requests details only for a photo that the user stops on, so swiping spends no service quota. */
export function useSettledPhotoDetails(
  photo: Photo,
  isEnabled: boolean,
): UseQueryResult<PhotoDetails> {
  const [settledPhotoId, setSettledPhotoId] = useState(photo.id);

  useEffect(() => {
    const timer = setTimeout(() => setSettledPhotoId(photo.id), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [photo.id]);

  return usePhotoMetadata(photo, isEnabled && settledPhotoId === photo.id);
}
