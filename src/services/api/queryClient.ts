import { QueryClient } from '@tanstack/react-query';

/** Matches the time for which the server treats its own cache as fresh. */
const STALE_TIME_MS = 5 * 60_000;
const GARBAGE_COLLECTION_TIME_MS = 30 * 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Automatic retries would multiply the 30 s timeout and spend Flickr's hourly quota.
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
