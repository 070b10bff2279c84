import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { useGridRows } from '../../hooks/grid/useGridRows';
import { useGridScroll } from '../../hooks/grid/useGridScroll';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import { useViewedPhotoListener } from '../../hooks/photos/useViewedPhoto';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGridRowHeight } from '../../hooks/useGridRowHeight';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { RecentPhotoSource, RemotePhotoSource } from '../../services/photos/photoSource';
import type { Photo } from '../../types/api';
import type { GridRow } from '../../utils/gridRows';
import { TILE_GAP } from '../../utils/justifiedRows';
import { PagedListView } from '../lists/PagedListView';
import type { EmptyStateProps } from '../ui/EmptyState';
import { MAX_FONT_SCALES, Text } from '../ui/Text';
import { GridSkeleton } from './GridSkeleton';
import { PhotoTile } from './PhotoTile';

/** Rows this far off screen are mounted, so that their images load before they scroll in. */
const DRAW_DISTANCE = 600;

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
  const [rowWidth, measureWidth] = useMeasuredWidth();
  const targetHeight = useGridRowHeight();
  const hasMonthHeadings = source.kind === 'photos';
  const rows = useGridRows(list.items, { rowWidth, targetHeight, hasMonthHeadings });
  const { listRef, revealPhoto, recordAnchor } = useGridScroll(rows, rowWidth);
  useViewedPhotoListener(source, revealPhoto);

  function handleLayout(event: LayoutChangeEvent): void {
    recordAnchor();
    measureWidth(event);
  }

  const openPhoto = useCallback(
    (photo: Photo) => navigation.push('Viewer', { source, photoId: photo.id }),
    [navigation, source],
  );
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<GridRow>) => <GridRowView row={item} onPress={openPhoto} />,
    [openPhoto],
  );

  return (
    <View className="flex-1" onLayout={handleLayout}>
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
        drawDistance={DRAW_DISTANCE}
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
      <Text
        role="heading"
        variant="strong"
        maxFontSizeMultiplier={MAX_FONT_SCALES.section}
        className="px-4 pb-2.5 pt-3.5"
      >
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
