import type { Account, Service, ServiceId } from '../../types/api';
import { unwrapResponse, type ApiClient } from '../api/apiClient';

export async function fetchServices(api: ApiClient): Promise<Service[]> {
  return (await unwrapResponse(api.GET('/services'))).items;
}

export async function fetchAccount(api: ApiClient, accountId: string): Promise<Account | null> {
  const params = { query: { account: accountId } };
  const { items } = await unwrapResponse(api.GET('/accounts', { params }));
  return items.find(({ id }) => id === accountId) ?? null;
}

/** The token of `accountId` identifies this installation, whose accounts the new one joins. */
export function startLink(
  api: ApiClient,
  body: { service: ServiceId; returnUrl: string },
  accountId: string | undefined,
): Promise<{ authorizeUrl: string; linkSecret: string }> {
  const params = { query: { account: accountId } };
  return unwrapResponse(api.POST('/accounts/link/start', { body, params }));
}

export function completeLink(
  api: ApiClient,
  body: { authorizationCode: string; linkSecret: string },
): Promise<{ account: Account; sessionToken: string }> {
  return unwrapResponse(api.POST('/accounts/link/complete', { body }));
}

/** Takes the token itself, because the client no longer attaches that of a removed account. */
export async function deleteAccount(
  api: ApiClient,
  id: string,
  sessionToken: string,
): Promise<void> {
  const headers = { Authorization: `Bearer ${sessionToken}` };
  await unwrapResponse(api.DELETE('/accounts/{id}', { params: { path: { id } }, headers }));
}
