import type { Contact } from '../../types/api';
import { unwrapResponse, type ApiClient } from '../api/apiClient';
import { getPageParameters, type Page, type PageRequest } from '../api/paging';

export function fetchContactPage(
  api: ApiClient,
  accountId: string,
  request: PageRequest,
): Promise<Page<Contact>> {
  const query = { ...getPageParameters(accountId, request), account: accountId };
  return unwrapResponse(api.GET('/contacts', { params: { query }, signal: request.signal }));
}
