import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Announces a lost connection once; its banner is on every mounted screen. */
export function OfflineAnnouncer() {
  useAnnouncement(useIsOffline() ? 'You’re offline' : undefined);
  return null;
}
