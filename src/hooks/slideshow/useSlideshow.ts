import { Image, type ImageRef } from 'expo-image';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { getOfflineId } from '../../services/offline/cacheEntry';
import {
  createSlideshowPlayer,
  type PlayerState,
  type SlideshowPlayer,
} from '../../services/slideshow/player';
import type { Photo } from '../../types/api';
import { useReachabilityChange } from '../offline/useReachabilityChange';
import type { PagedList } from '../usePagedList';

/** The next page loads while this many photos remain. Shuffle keeps more to choose from. */
const PREFETCH_PHOTO_COUNT = 10;
const SHUFFLE_PREFETCH_PHOTO_COUNT = 150;

export type Slideshow = PlayerState<ImageRef> & {
  player: SlideshowPlayer<ImageRef>;
  nextPhoto: Photo | undefined;
};

/** Plays `list` for as long as the caller is mounted, loading further pages as it goes. */
export function useSlideshow(list: PagedList<Photo>, startPhotoId: string | undefined): Slideshow {
  const loadImage = useImageLoader();
  const [player] = useState(() =>
    createSlideshowPlayer({ startPhotoId, loadImage, random: Math.random }),
  );
  const state = useStore(player.store);
  const { items, hasNextPage, nextPageError, loadNextPage } = list;

  // After a failed page the loaded photos loop, and the page is requested again near their end.
  const isComplete = !hasNextPage || Boolean(nextPageError);
  useEffect(() => player.setPhotos(items, isComplete), [player, items, isComplete]);
  useEffect(() => player.stop, [player]);
  useReachabilityChange(() => {
    if (state.status === 'failed') player.retry();
  });

  const remainingCount = state.sequence?.upcoming.length;
  const prefetchCount = state.isShuffled ? SHUFFLE_PREFETCH_PHOTO_COUNT : PREFETCH_PHOTO_COUNT;
  const needsNextPage = remainingCount !== undefined && remainingCount <= prefetchCount;
  const currentId = state.sequence?.currentId;
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, currentId, items.length, loadNextPage]);

  const nextId = state.status === 'loading' ? currentId : state.sequence?.upcoming[0];
  return { ...state, player, nextPhoto: items.find((photo) => photo.id === nextId) };
}

function useImageLoader(): (photo: Photo) => Promise<ImageRef> {
  const { getImageRequest, offline } = useServices();
  return (photo) => {
    const savedUri = offline.photoCache.findImageUri(getOfflineId(photo));
    if (savedUri) return Image.loadAsync({ uri: savedUri });
    // Offline, only the stack lists a photo without a saved copy, and its thumbnail is on the disk.
    const url = offline.reachability.store.getState().isOffline ? photo.thumbUrl : photo.largeUrl;
    return Image.loadAsync(getImageRequest(url, photo.accountId));
  };
}
