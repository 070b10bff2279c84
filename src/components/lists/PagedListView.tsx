import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { RefreshControl, View } from 'react-native';

import type { PagedList } from '../../hooks/usePagedList';
import { useThemeColors } from '../../hooks/useThemeColors';
import { getErrorMessage } from '../../services/api/apiError';
import { RefreshErrorBanner } from '../offline/RefreshErrorBanner';
import { Button } from '../ui/Button';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { ListCell } from './ListCell';
import { QueryErrorState } from './QueryErrorState';

/** The next page loads while this many screens of content remain. */
const PREFETCH_DISTANCE_SCREENS = 2;

type PagedListViewProps<Row> = Omit<FlashListProps<Row>, 'data'> & {
  list: PagedList<unknown>;
  /** The list's items, or rows derived from them. */
  rows: Row[];
  accountId: string | null;
  skeleton: ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the rows, and also shows above the skeleton, empty and error states. */
  header?: ReactElement;
  ref?: Ref<FlashListRef<Row>>;
};

/** A paged list in all its states, with prefetching and pull-to-refresh. */
export function PagedListView<Row>({
  list,
  rows,
  accountId,
  skeleton,
  empty,
  header,
  ...flashListProps
}: PagedListViewProps<Row>) {
  const colors = useThemeColors();

  if (rows.length === 0) {
    const error = list.status === 'error' ? list.error : list.nextPageError;
    const isLoading = list.status === 'pending' || list.hasNextPage || list.isSyncing;
    const retry = list.nextPageError ? list.loadNextPage : list.retry;
    return (
      <View className="flex-1 overflow-hidden">
        {header}
        {error ? <QueryErrorState error={error} accountId={accountId} onRetry={retry} /> : null}
        {!error && (isLoading ? skeleton : <EmptyState {...empty} />)}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <>
          {header}
          <RefreshErrorBanner error={list.refreshError} onRetry={list.retry} />
        </>
      }
      ListFooterComponent={<PagedListFooter list={list} />}
      onEndReached={list.nextPageError ? undefined : list.loadNextPage}
      onEndReachedThreshold={PREFETCH_DISTANCE_SCREENS}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={colors.secondary}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
      {...flashListProps}
    />
  );
}

function PagedListFooter({ list }: { list: PagedList<unknown> }) {
  return (
    <View className="min-h-20 items-center justify-center gap-3 px-4 py-5">
      {list.nextPageError ? (
        <>
          <Text variant="secondary" className="text-center">
            {getErrorMessage(list.nextPageError)}
          </Text>
          <Button label="Try again" variant="secondary" onPress={list.loadNextPage} />
        </>
      ) : (
        list.hasNextPage && <Spinner label="Loading more" />
      )}
    </View>
  );
}
