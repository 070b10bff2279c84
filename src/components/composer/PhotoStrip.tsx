import { FlashList } from '@shopify/flash-list';
import { Pressable, View } from 'react-native';

import type { GetIssue } from '../../hooks/composer/useDraftIssues';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { getFormatName } from '../../services/composer/describeDraft';
import type { DraftIssue, DraftPhoto } from '../../services/composer/draftPhoto';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { LocalThumbnail } from '../uploads/LocalThumbnail';

const TILE_GAP = 8;

type PhotoStripProps = {
  photos: DraftPhoto[];
  getIssue: GetIssue;
  isAdding: boolean;
  onOpen: (photo: DraftPhoto) => void;
  onRemove: (photo: DraftPhoto) => void;
  onAdd: () => void;
};

/** The add tile stays outside the list, so it is in reach with hundreds of photos. */
export function PhotoStrip({
  photos,
  getIssue,
  isAdding,
  onOpen,
  onRemove,
  onAdd,
}: PhotoStripProps) {
  const [width, onLayout] = useMeasuredWidth();
  const columnCount = useLayout() === 'compact' ? 4 : 5;
  const isScrollable = photos.length >= columnCount;
  const tileSize = (width + TILE_GAP) / columnCount - TILE_GAP;
  // A narrower add tile uncovers part of the next photo, which shows that the strip scrolls.
  const addTileWidth = isScrollable ? Math.max(44, tileSize * 0.55) : tileSize;
  const listWidth = isScrollable
    ? width - addTileWidth - TILE_GAP
    : photos.length * (tileSize + TILE_GAP);

  return (
    <View onLayout={onLayout} className={`flex-row overflow-hidden ${isScrollable ? 'gap-2' : ''}`}>
      <View style={{ width: listWidth, height: tileSize }}>
        <FlashList
          horizontal
          data={photos}
          keyExtractor={(photo) => photo.file.uri}
          showsHorizontalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <PhotoTile
              photo={item}
              size={tileSize}
              issue={getIssue(item)}
              onOpen={() => onOpen(item)}
              onRemove={() => onRemove(item)}
            />
          )}
        />
      </View>
      <View style={{ width: addTileWidth }}>
        <Pressable
          role="button"
          aria-label="Add photos"
          disabled={isAdding}
          onPress={onAdd}
          className="flex-1 items-center justify-center rounded-xl bg-surface active:opacity-60"
        >
          {isAdding ? <Spinner /> : <Icon name="add" size={28} />}
        </Pressable>
      </View>
    </View>
  );
}

function getBadgeText(photo: DraftPhoto, issue: DraftIssue | null): string | null {
  if (issue === 'unsupported') return getFormatName(photo) ?? 'Unknown';
  if (issue === 'too_large') return 'Too large';
  if (issue === 'duplicate') return 'Sent before';
  return Object.keys(photo.overrides).length > 0 ? 'Edited' : null;
}

type PhotoTileProps = {
  photo: DraftPhoto;
  size: number;
  issue: DraftIssue | null;
  onOpen: () => void;
  onRemove: () => void;
};

function PhotoTile({ photo, size, issue, onOpen, onRemove }: PhotoTileProps) {
  const { name, uri } = photo.file;
  const badgeText = getBadgeText(photo, issue);
  return (
    <View style={{ width: size, height: size, marginRight: TILE_GAP }}>
      <Pressable
        role="button"
        aria-label={[`Details of ${name}`, badgeText].filter(Boolean).join(', ')}
        onPress={onOpen}
        className="flex-1 overflow-hidden rounded-xl active:opacity-70"
      >
        <LocalThumbnail uri={uri} className="flex-1" />
        {badgeText && (
          <View
            className={`absolute inset-x-0 bottom-0 items-center py-0.5 ${issue ? 'bg-highlight' : 'bg-toast/80'}`}
          >
            <Text
              variant="caption"
              color={issue ? 'on-highlight' : 'white'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="font-medium"
            >
              {badgeText}
            </Text>
          </View>
        )}
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Remove ${name}`}
        onPress={onRemove}
        hitSlop={{ top: 12, right: 12 }}
        className="absolute right-0 top-0 h-8 w-8 items-center justify-center active:opacity-60"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-toast/80">
          <Icon name="close" size={15} color="white" />
        </View>
      </Pressable>
    </View>
  );
}
