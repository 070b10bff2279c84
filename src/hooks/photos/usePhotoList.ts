import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { fetchPhotoPage } from '../../services/photos/photoRequests';
import type { PhotoSource, RemotePhotoSource } from '../../services/photos/photoSource';
import { photoSchema } from '../../services/photos/recordSchemas';
import type { Photo } from '../../types/api';
import { useSavedPhotoList } from '../offline/useSavedPhotoList';
import { useStackPhotos } from '../stack/useStackItems';
import { usePagedList, type PagedList } from '../usePagedList';

/** Hooks cannot be conditional, so a local source runs a disabled query under this one. */
const UNUSED_SOURCE: RemotePhotoSource = { kind: 'photo', accountId: null, photoId: '' };

/** The photos of `source`. The grid, the viewer and the slideshow share its loaded pages. */
export function usePhotoList(source: PhotoSource): PagedList<Photo> {
  const { api } = useServices();
  const isLocal = source.kind === 'stack' || source.kind === 'recent';
  const remoteSource = isLocal ? UNUSED_SOURCE : source;
  const isTransient = remoteSource.kind === 'search' || remoteSource.kind === 'photo';
  const remoteList = usePagedList({
    queryKey: queryKeys.photoList(remoteSource),
    fetchPage: (request) => fetchPhotoPage(api, remoteSource, request),
    isEnabled: !isLocal,
    storedItemSchema: isTransient ? undefined : photoSchema,
  });
  const list = useSavedPhotoList(source, remoteList);
  const stackPhotos = useStackPhotos(source.kind === 'stack');

  if (source.kind !== 'stack') return list;
  return { ...remoteList, items: stackPhotos, totalCount: stackPhotos.length, status: 'success' };
}
