import { useState } from 'react';

import { useSavedAlbum } from '../../hooks/offline/useSavedAlbums';
import type { SavedAlbumSummary } from '../../services/offline/savedAlbumSummary';
import { formatSavedCount, getSaveActionLabel } from '../../services/offline/savedAlbumText';
import type { Album } from '../../types/api';
import { Chip } from '../ui/Chip';
import { SaveAlbumSheet } from './SaveAlbumSheet';
import { STATUS_ICONS } from './SavedAlbumRow';
import { SavedAlbumSheet } from './SavedAlbumSheet';

/** Saves `album`, or the stack's photos for null, and then shows the download's state. */
export function SaveOfflineChip({ album }: { album: Album | null }) {
  const summary = useSavedAlbum(album);
  const [openSheet, setOpenSheet] = useState<'save' | 'saved' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Chip
        icon={summary ? STATUS_ICONS[summary.status].name : 'download-outline'}
        label={summary ? getStatusLabel(summary) : getSaveActionLabel(album)}
        isSelected={summary?.status === 'saved'}
        onPress={() => setOpenSheet(summary ? 'saved' : 'save')}
      />
      <SaveAlbumSheet album={album} isOpen={openSheet === 'save'} onClose={closeSheet} />
      <SavedAlbumSheet album={album} isOpen={openSheet === 'saved'} onClose={closeSheet} />
    </>
  );
}

function getStatusLabel(summary: SavedAlbumSummary): string {
  switch (summary.status) {
    case 'saved':
      return 'Saved for offline';
    case 'saving':
      return `Saving ${formatSavedCount(summary)}`;
    case 'paused':
      return `Paused at ${formatSavedCount(summary)}`;
    case 'failed':
      return 'Saving stopped';
  }
}
