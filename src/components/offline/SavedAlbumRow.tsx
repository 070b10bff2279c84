import { Pressable, View } from 'react-native';

import { useSavedCover } from '../../hooks/offline/useSavedCover';
import type { SavedAlbumSummary } from '../../services/offline/savedAlbumSummary';
import { describeSavedAlbum, getSavedAlbumTitle } from '../../services/offline/savedAlbumText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { SavedThumbnail } from './SavedThumbnail';

export const STATUS_ICONS = {
  saved: { name: 'checkmark-circle', color: 'success' },
  saving: { name: 'arrow-down-circle', color: 'accent' },
  paused: { name: 'pause-circle', color: 'secondary' },
  failed: { name: 'alert-circle', color: 'danger' },
} as const;

type SavedAlbumRowProps = { summary: SavedAlbumSummary; onPress?: () => void };

export function SavedAlbumRow({ summary, onPress }: SavedAlbumRowProps) {
  const { id, album, status, savedCount, photoCount } = summary;
  const cover = useSavedCover(id);
  const title = getSavedAlbumTitle(album);
  const description = describeSavedAlbum(summary);

  const content = (
    <View className="flex-row items-center gap-3 py-1.5">
      <SavedThumbnail entry={cover} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color={status === 'failed' ? 'danger' : 'secondary'}>
          {description}
        </Text>
        {(status === 'saving' || status === 'paused') && (
          <View className="pt-1.5">
            <ProgressBar
              progress={photoCount ? savedCount / photoCount : 0}
              label={`Saving ${title}`}
            />
          </View>
        )}
      </View>
      <Icon {...STATUS_ICONS[status]} size={24} />
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${description}`}
      onPress={onPress}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
