import { FlashList } from '@shopify/flash-list';
import { Pressable, View } from 'react-native';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { IssuesByPhoto } from '../../services/composer/draftIssues';
import type { DraftPhoto } from '../../services/composer/draftPhoto';
import { ListCell } from '../lists/ListCell';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { PhotoTile, TILE_PADDING } from './PhotoTile';

const TILE_GAP = TILE_PADDING.paddingRight;
const MIN_COLUMN_WIDTH = 88;
const MAX_COLUMN_COUNT = 5;

type PhotoStripProps = {
  photos: DraftPhoto[];
  issues: IssuesByPhoto;
  isAdding: boolean;
  onOpen: (photo: DraftPhoto) => void;
  onRemove: (photo: DraftPhoto) => void;
  onAdd: () => void;
};

/** The add tile stays outside the list, so it is in reach with hundreds of photos. */
export function PhotoStrip({ photos, issues, isAdding, onOpen, onRemove, onAdd }: PhotoStripProps) {
  const [width, onLayout] = useMeasuredWidth();
  const columnCount = Math.max(1, Math.min(Math.floor(width / MIN_COLUMN_WIDTH), MAX_COLUMN_COUNT));
  const isScrollable = photos.length >= columnCount;
  const tileSize = (width + TILE_GAP) / columnCount - TILE_GAP;
  // A narrower add tile uncovers part of the next photo, which shows that the strip scrolls.
  const addTileWidth = isScrollable ? Math.max(44, tileSize * 0.55) : tileSize;
  const listWidth = isScrollable
    ? width - addTileWidth - TILE_GAP
    : photos.length * (tileSize + TILE_GAP);

  return (
    <View onLayout={onLayout} className={`flex-row overflow-hidden ${isScrollable ? 'gap-2' : ''}`}>
      <View style={{ width: listWidth, height: tileSize + TILE_PADDING.paddingTop }}>
        <FlashList
          horizontal
          data={photos}
          CellRendererComponent={ListCell}
          keyExtractor={(photo) => photo.file.uri}
          showsHorizontalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <PhotoTile
              photo={item}
              size={tileSize}
              issue={issues.get(item)}
              onOpen={() => onOpen(item)}
              onRemove={() => onRemove(item)}
            />
          )}
        />
      </View>
      <View style={{ width: addTileWidth, paddingTop: TILE_PADDING.paddingTop }}>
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
