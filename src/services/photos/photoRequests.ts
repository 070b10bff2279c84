import type { Photo, PhotoDetails } from '../../types/api';
import { unwrapResponse, type ApiClient } from '../api/apiClient';
import { getPageParameters, type Page, type PageRequest } from '../api/paging';
import type { RemotePhotoSource, SearchCriteria } from './photoSource';

export async function fetchPhotoPage(
  api: ApiClient,
  source: RemotePhotoSource,
  request: PageRequest,
): Promise<Page<Photo>> {
  const query = getPageParameters(source.accountId, request);
  const { signal } = request;

  switch (source.kind) {
    case 'explore':
    case 'favourites':
    case 'contacts': {
      const params = { query: { ...query, tab: source.kind } };
      return unwrapResponse(api.GET('/photos', { params, signal }));
    }
    case 'photos': {
      const filter = { owner: source.ownerId, added_before: source.addedBefore };
      const params = { query: { ...query, ...filter, tab: source.kind } };
      return unwrapResponse(api.GET('/photos', { params, signal }));
    }
    case 'album': {
      const params = { query, path: { id: source.albumId } };
      return unwrapResponse(api.GET('/albums/{id}/photos', { params, signal }));
    }
    case 'group': {
      const params = { query, path: { id: source.groupId } };
      return unwrapResponse(api.GET('/groups/{id}/photos', { params, signal }));
    }
    case 'search': {
      const params = { query: { ...query, ...getSearchParameters(source.criteria) } };
      return unwrapResponse(api.GET('/search', { params, signal }));
    }
    case 'photo': {
      const photo = await fetchPhotoDetails(api, { ...source, signal });
      return { items: [photo], nextPageToken: null, totalCount: 1 };
    }
  }
}

function getSearchParameters({ text, area, owner }: SearchCriteria) {
  return { q: text || undefined, lat: area?.lat, lon: area?.lon, radius: area?.radiusKm, owner };
}

type PhotoDetailsRequest = {
  accountId: string | null;
  photoId: string;
  isRefresh?: boolean;
  /** Saves a service call. The result's images, size and `downloadUrl` are then not usable. */
  isMetadataOnly?: boolean;
  signal?: AbortSignal;
};

export function fetchPhotoDetails(
  api: ApiClient,
  { accountId, photoId, isRefresh, isMetadataOnly, signal }: PhotoDetailsRequest,
): Promise<PhotoDetails> {
  const query = {
    account: accountId ?? undefined,
    refresh: isRefresh || undefined,
    metadata_only: isMetadataOnly,
  };
  const params = { query, path: { id: photoId } };
  return unwrapResponse(api.GET('/photos/{id}', { params, signal }));
}
