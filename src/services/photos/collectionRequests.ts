import type { Album, Group, Person } from '../../types/api';
import { unwrapResponse, type ApiClient } from '../api/apiClient';
import { getPageParameters, type Page, type PageRequest } from '../api/paging';

/** Without `ownerId`, the account's own albums. */
export type AlbumSource = { accountId: string | null; ownerId?: string };
/** Without `searchText`, the account's own groups. */
export type GroupSource = { accountId: string | null; searchText?: string };

type RecordRequest = { accountId: string | null; id: string; signal?: AbortSignal };

export function fetchAlbumPage(
  api: ApiClient,
  source: AlbumSource,
  request: PageRequest,
): Promise<Page<Album>> {
  const query = { ...getPageParameters(source.accountId, request), owner: source.ownerId };
  return unwrapResponse(api.GET('/albums', { params: { query }, signal: request.signal }));
}

export function fetchGroupPage(
  api: ApiClient,
  source: GroupSource,
  request: PageRequest,
): Promise<Page<Group>> {
  const query = { ...getPageParameters(source.accountId, request), q: source.searchText };
  return unwrapResponse(api.GET('/groups', { params: { query }, signal: request.signal }));
}

export function fetchAlbum(api: ApiClient, request: RecordRequest): Promise<Album> {
  return unwrapResponse(api.GET('/albums/{id}', getRecordOptions(request)));
}

export function fetchGroup(api: ApiClient, request: RecordRequest): Promise<Group> {
  return unwrapResponse(api.GET('/groups/{id}', getRecordOptions(request)));
}

export function fetchPerson(api: ApiClient, request: RecordRequest): Promise<Person> {
  return unwrapResponse(api.GET('/people/{id}', getRecordOptions(request)));
}

function getRecordOptions({ accountId, id, signal }: RecordRequest) {
  return { params: { query: { account: accountId ?? undefined }, path: { id } }, signal };
}
