import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePhotoList } from '../../hooks/photos/usePhotoList';
import { useViewedPhotoListener } from '../../hooks/photos/useViewedPhoto';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGridRowHeight } from '../../hooks/useGridRowHeight';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { RecentPhotoSource, RemotePhotoSource } from '../../services/photos/photoSource';
import type { Photo } from '../../types/api';
import { getPhotoRows, getPhotoRowsByMonth, type GridRow } from '../../utils/gridRows';
import { TILE_GAP } from '../../utils/justifiedRows';
import { PagedListView } from '../lists/PagedListView';
import type { EmptyStateProps } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { GridSkeleton } from './GridSkeleton';
import { PhotoTile } from './PhotoTile';

type PhotoGridProps = {
  /** Memoise it: a new object re-renders every visible tile. */
  source: RemotePhotoSource | RecentPhotoSource;
  empty: EmptyStateProps;
  header?: ReactElement;
};

/** The justified grid of `source`. A list in upload order gets month headings. */
export function PhotoGrid({ source, empty, header }: PhotoGridProps) {
  const list = usePhotoList(source);
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const [rowWidth, onLayout] = useMeasuredWidth();
  const targetHeight = useGridRowHeight();

  const rows = useMemo(() => {
    const getRows = source.kind === 'photos' ? getPhotoRowsByMonth : getPhotoRows;
    return getRows(list.items, { rowWidth, targetHeight });
  }, [list.items, source.kind, rowWidth, targetHeight]);

  useViewedPhotoListener(source, (photoId) => {
    if (listRef.current) scrollToPhoto(listRef.current, rows, photoId);
  });

  const openPhoto = useCallback(
    (photo: Photo) => navigation.push('Viewer', { source, photoId: photo.id }),
    [navigation, source],
  );
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<GridRow>) => <GridRowView row={item} onPress={openPhoto} />,
    [openPhoto],
  );

  return (
    <View className="flex-1" onLayout={onLayout}>
      <PagedListView
        // A new source starts at the top, with no tile recycled from the previous one.
        key={JSON.stringify(source)}
        ref={listRef}
        testID="photo-grid"
        list={list}
        rows={rows}
        accountId={source.accountId}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowKind}
        skeleton={<GridSkeleton rowHeight={targetHeight} />}
        empty={empty}
        header={header}
      />
    </View>
  );
}

const getRowKey = (row: GridRow): string => row.key;
const getRowKind = (row: GridRow): string => row.kind;

function GridRowView({ row, onPress }: { row: GridRow; onPress: (photo: Photo) => void }) {
  if (row.kind === 'month') {
    return (
      <Text role="heading" variant="strong" className="px-4 pb-2.5 pt-3.5">
        {row.title}
      </Text>
    );
  }
  return (
    <View className="flex-row" style={{ gap: TILE_GAP, marginBottom: TILE_GAP }}>
      {row.tiles.map(({ item, width }, index) => (
        // Index keys let the list recycle a row's tiles instead of remounting them.
        <PhotoTile key={index} photo={item} width={width} height={row.height} onPress={onPress} />
      ))}
    </View>
  );
}

function scrollToPhoto(list: FlashListRef<GridRow>, rows: GridRow[], photoId: string): void {
  const index = rows.findIndex(
    (row) => row.kind === 'photos' && row.tiles.some((tile) => tile.item.id === photoId),
  );
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const isVisible = index >= startIndex && index <= endIndex;
  if (index >= 0 && !isVisible) void list.scrollToIndex({ index, viewPosition: 0.5 });
}
