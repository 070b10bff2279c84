import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { fetchPhotoPage } from '../../services/photos/photoRequests';
import type { PhotoSource, RemotePhotoSource } from '../../services/photos/photoSource';
import type { Photo } from '../../types/api';
import { useStackPhotos } from '../stack/useStackItems';
import { usePagedList, type PagedList } from '../usePagedList';

/** Hooks cannot be conditional, so the stack runs a disabled query under this source. */
const UNUSED_SOURCE: RemotePhotoSource = { kind: 'photo', accountId: null, photoId: '' };

/** The photos of `source`. The grid, the viewer and the slideshow share its loaded pages. */
export function usePhotoList(source: PhotoSource): PagedList<Photo> {
  const { api } = useServices();
  const isStack = source.kind === 'stack';
  const remoteSource = isStack ? UNUSED_SOURCE : source;
  const stackPhotos = useStackPhotos(isStack);
  const list = usePagedList({
    queryKey: queryKeys.photoList(remoteSource),
    fetchPage: (request) => fetchPhotoPage(api, remoteSource, request),
    isEnabled: !isStack,
  });

  if (!isStack) return list;
  return { ...list, items: stackPhotos, totalCount: stackPhotos.length, status: 'success' };
}
