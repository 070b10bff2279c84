import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { summarizeSavedAlbum } from '../../services/offline/savedAlbumSummary';
import { describeSavedAlbum, getSavedAlbumTitle } from '../../services/offline/savedAlbumText';

/** Tells a screen reader when the download of a saved album completes or fails. */
export function useDownloadAnnouncements(): void {
  const { savedAlbums, manifests, index } = useServices().offline;

  useEffect(
    () =>
      savedAlbums.store.subscribe(({ downloads }, previousState) => {
        for (const manifest of manifests.store.getState().manifests) {
          const download = downloads[manifest.id];
          if (download === previousState.downloads[manifest.id]) continue;
          const summary = summarizeSavedAlbum(manifest, index.store.getState().entries, download);
          const title = getSavedAlbumTitle(summary.album);
          if (summary.status === 'saved') {
            AccessibilityInfo.announceForAccessibility(`${title} is saved for offline`);
          } else if (summary.status === 'failed') {
            AccessibilityInfo.announceForAccessibility(`${title}: ${describeSavedAlbum(summary)}`);
          }
        }
      }),
    [savedAlbums, manifests, index],
  );
}
