import { View } from 'react-native';

import type { PagedList } from '../../hooks/usePagedList';
import type { PhotoSource } from '../../services/photos/photoSource';
import type { Photo } from '../../types/api';
import { QueryErrorState } from '../lists/QueryErrorState';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Spinner } from '../ui/Spinner';
import { TopBar } from './OverlayBar';

type ListFallbackProps = { list: PagedList<Photo>; source: PhotoSource; onClose: () => void };

/** What the viewer and the slideshow show while `list` has no photo: loading, error or empty. */
export function ListFallback({ list, source, onClose }: ListFallbackProps) {
  const error = list.status === 'error' ? list.error : list.nextPageError;

  if (!error && (list.status === 'pending' || list.hasNextPage)) {
    return (
      <View className="flex-1 items-center justify-center bg-black">
        <Spinner color="white" />
        <TopBar closeLabel="Close" onClose={onClose} />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Photos" onClose={onClose} />
      {error ? (
        <QueryErrorState
          error={error}
          accountId={'accountId' in source ? source.accountId : null}
          onRetry={list.retry}
        />
      ) : (
        <EmptyState
          icon="images-outline"
          title="No photos to show"
          message="There are no photos in this list."
          action={{ label: 'Go back', onPress: onClose }}
        />
      )}
    </Screen>
  );
}
