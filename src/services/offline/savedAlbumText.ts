import type { Album } from '../../types/api';
import { formatBytes, formatCount, formatNumber } from '../../utils/formatNumber';
import { joinSummary } from '../../utils/summaries';
import { getDisplayTitle } from '../../utils/titles';
import { ApiError, isSignInError } from '../api/apiError';
import { DiskFullError } from './photoCache';
import type { SavedAlbumSummary } from './savedAlbumSummary';

export function getSavedAlbumTitle(album: Album | null): string {
  return album ? getDisplayTitle(album) : 'Stack';
}

export function getSaveActionLabel(album: Album | null): string {
  return album ? 'Save album for offline' : 'Save for offline';
}

export function getDownloadErrorMessage(error: unknown): string {
  if (error instanceof DiskFullError)
    return 'This device is full. Free some space, then try again.';
  if (isSignInError(error)) return 'Sign in again to finish saving.';
  return error instanceof ApiError ? error.message : 'Some photos couldn’t be downloaded.';
}

/** Returns "212 of 340". */
export function formatSavedCount({ savedCount, photoCount }: SavedAlbumSummary): string {
  const savedText = formatNumber(savedCount);
  return photoCount === null ? `${savedText} saved` : `${savedText} of ${formatNumber(photoCount)}`;
}

export function describeSavedAlbum(summary: SavedAlbumSummary): string {
  switch (summary.status) {
    case 'saved':
      return joinSummary([formatCount(summary.savedCount, 'photo'), formatBytes(summary.bytes)]);
    case 'saving':
      return joinSummary([formatSavedCount(summary), 'saving']);
    case 'paused':
      return joinSummary([formatSavedCount(summary), 'continues when online']);
    case 'failed':
      return joinSummary([formatSavedCount(summary), getDownloadErrorMessage(summary.error)]);
  }
}
