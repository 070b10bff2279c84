import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useIsRowStacked } from '../../hooks/useScaledWindowWidth';
import type { PagedList } from '../../hooks/usePagedList';
import type { Album } from '../../types/api';
import { formatCount } from '../../utils/formatNumber';
import { getDisplayTitle } from '../../utils/titles';
import { PagedListView } from '../lists/PagedListView';
import { Thumbnail } from '../photos/Thumbnail';
import { StackablePressable } from '../stack/StackablePressable';
import type { EmptyStateProps } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const MIN_CARD_WIDTH = 190;
const MIN_COLUMN_COUNT = 2;
const SKELETON_ROW_COUNT = 4;

type AlbumGridProps = {
  list: PagedList<Album>;
  accountId: string | null;
  empty: EmptyStateProps;
  header?: ReactElement;
};

export function AlbumGrid({ list, accountId, empty, header }: AlbumGridProps) {
  const [width, onLayout] = useMeasuredWidth();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_CARD_WIDTH));
  return (
    <View className="flex-1" onLayout={onLayout}>
      <PagedListView
        list={list}
        rows={list.items}
        accountId={accountId}
        numColumns={columnCount}
        contentContainerStyle={{ paddingHorizontal: 10 }}
        ListHeaderComponentStyle={{ marginHorizontal: -10 }}
        keyExtractor={(album) => album.id}
        renderItem={({ item }) => <AlbumCard album={item} />}
        skeleton={<AlbumGridSkeleton columnCount={columnCount} />}
        empty={empty}
        header={header}
      />
    </View>
  );
}

function AlbumCard({ album }: { album: Album }) {
  const navigation = useAppNavigation();
  const title = getDisplayTitle(album);
  const titleLineCount = useIsRowStacked() ? 2 : 1;
  const countText = album.count === null ? '' : formatCount(album.count, 'photo');
  return (
    <View className="px-1.5 pt-3">
      <StackablePressable
        testID="album-card"
        target={album}
        label={countText ? `${title}, ${countText}` : title}
        onPress={() =>
          navigation.push('Album', { accountId: album.accountId, albumId: album.id, title })
        }
      >
        <Thumbnail
          url={album.coverUrl}
          accountId={album.accountId}
          itemId={album.id}
          icon="albums-outline"
          className="aspect-[4/3] rounded-2xl"
        />
        <Text variant="strong" numberOfLines={titleLineCount} className="pt-2">
          {title}
        </Text>
        <Text variant="secondary">{countText}</Text>
      </StackablePressable>
    </View>
  );
}

function AlbumGridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <Skeleton label="Loading albums">
      <View className="flex-row flex-wrap px-2.5">
        {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
          <View
            key={index}
            className="gap-2 px-1.5 pt-3"
            style={{ width: `${100 / columnCount}%` }}
          >
            <View className="aspect-[4/3] rounded-2xl bg-surface" />
            <View className="h-4 w-2/3 rounded-full bg-surface" />
            <View className="h-3 w-1/3 rounded-full bg-surface" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
