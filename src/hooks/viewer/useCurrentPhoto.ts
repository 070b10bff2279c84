import { useEffect, useState } from 'react';

import type { Photo } from '../../types/api';
import type { PagedList } from '../usePagedList';

/** The next page loads while this many photos remain. */
const PREFETCH_PHOTO_COUNT = 10;

type CurrentPhoto = {
  photo: Photo | undefined;
  index: number;
  selectIndex: (index: number) => void;
};

/** Follows a photo through changes to `list`. When it leaves the list, its successor is current. */
export function useCurrentPhoto(list: PagedList<Photo>, initialPhotoId: string): CurrentPhoto {
  const { items, nextPageError, loadNextPage } = list;
  const [selection, setSelection] = useState({ photoId: initialPhotoId, index: 0 });
  const foundIndex = items.findIndex((item) => item.id === selection.photoId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, items.length - 1);
  const photo = items[index];
  if (photo && (photo.id !== selection.photoId || index !== selection.index)) {
    setSelection({ photoId: photo.id, index });
  }

  useEffect(() => {
    if (!nextPageError && items.length - index <= PREFETCH_PHOTO_COUNT) loadNextPage();
  }, [items.length, index, nextPageError, loadNextPage]);

  function selectIndex(nextIndex: number): void {
    const nextPhoto = items[nextIndex];
    if (nextPhoto) setSelection({ photoId: nextPhoto.id, index: nextIndex });
  }

  return { photo, index, selectIndex };
}
