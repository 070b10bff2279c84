import { useMemo } from 'react';

import type { RemotePhotoSource } from '../../services/photos/photoSource';
import { usePublicBrowsingAccount } from './usePublicBrowsingAccount';

export function useExploreSource(): RemotePhotoSource {
  const accountId = usePublicBrowsingAccount()?.id ?? null;
  return useMemo(() => ({ kind: 'explore', accountId }), [accountId]);
}
