import { Pressable } from 'react-native';

import { useSavedCover } from '../../hooks/offline/useSavedCover';
import type { SavedAlbumSummary } from '../../services/offline/savedAlbumSummary';
import { formatSavedCount, getSavedAlbumTitle } from '../../services/offline/savedAlbumText';
import { formatCount } from '../../utils/formatNumber';
import { Text } from '../ui/Text';
import { SavedThumbnail } from './SavedThumbnail';

type SavedAlbumCardProps = { summary: SavedAlbumSummary; onPress: () => void };

export function SavedAlbumCard({ summary, onPress }: SavedAlbumCardProps) {
  const cover = useSavedCover(summary.id);
  const title = getSavedAlbumTitle(summary.album);
  const countText =
    summary.status === 'saved'
      ? formatCount(summary.savedCount, 'photo')
      : `${formatSavedCount(summary)} photos`;
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${countText}`}
      onPress={onPress}
      className="w-[232px] active:opacity-80"
    >
      <SavedThumbnail entry={cover} className="h-[160px] rounded-2xl" />
      <Text variant="strong" numberOfLines={1} className="pt-2">
        {title}
      </Text>
      <Text variant="secondary">{countText}</Text>
    </Pressable>
  );
}
