import { Pressable } from 'react-native';

import { usePhotoList } from '../../hooks/photos/usePhotoList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getOfflineId } from '../../services/offline/cacheEntry';
import { RECENT_SOURCE } from '../../services/offline/readSavedPhotos';
import { formatCount } from '../../utils/formatNumber';
import { getDisplayTitle } from '../../utils/titles';
import { CardRow } from '../home/CardRow';
import { PhotoImage } from '../photos/PhotoImage';
import { SectionHeader } from '../ui/SectionHeader';

const MAX_PREVIEW_COUNT = 12;
const TILE_SIDE = 104;

export function RecentSection() {
  const navigation = useAppNavigation();
  const photos = usePhotoList(RECENT_SOURCE).items;
  const countText = formatCount(photos.length, 'photo');
  if (photos.length === 0) return null;

  return (
    <>
      <SectionHeader
        title="Recently viewed"
        className="px-4"
        action={{
          label: countText,
          accessibilityLabel: `Recently viewed, ${countText}`,
          onPress: () => navigation.push('RecentlyViewed'),
        }}
      />
      <CardRow>
        {photos.slice(0, MAX_PREVIEW_COUNT).map((photo) => (
          <Pressable
            key={getOfflineId(photo)}
            role="button"
            aria-label={getDisplayTitle(photo)}
            onPress={() => navigation.push('Viewer', { source: RECENT_SOURCE, photoId: photo.id })}
            className="overflow-hidden rounded-xl bg-surface active:opacity-80"
            style={{ width: TILE_SIDE, height: TILE_SIDE }}
          >
            <PhotoImage photo={photo} width={TILE_SIDE} height={TILE_SIDE} />
          </Pressable>
        ))}
      </CardRow>
    </>
  );
}
