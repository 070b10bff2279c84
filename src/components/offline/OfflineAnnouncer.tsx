import { useDownloadAnnouncements } from '../../hooks/offline/useDownloadAnnouncements';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Announces a lost connection and finished downloads once, however many screens show them. */
export function OfflineAnnouncer() {
  useAnnouncement(useIsOffline() ? 'You’re offline' : undefined);
  useDownloadAnnouncements();
  return null;
}
