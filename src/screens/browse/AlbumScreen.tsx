import { useMemo } from 'react';

import { AlbumActions } from '../../components/albums/AlbumActions';
import { AlbumShareButton } from '../../components/albums/AlbumShareButton';
import { CollectionHeader, HeaderSkeleton } from '../../components/browse/CollectionHeader';
import { PhotoGrid } from '../../components/grid/PhotoGrid';
import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAlbum } from '../../hooks/photos/useCollections';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import type { ScreenProps } from '../../navigation/types';
import { getDisplayTitle } from '../../utils/titles';

export function AlbumScreen({ navigation, route }: ScreenProps<'Album'>) {
  const { accountId, albumId } = route.params;
  const query = useAlbum(accountId, albumId);
  const source = useMemo(
    () => ({ kind: 'album', accountId, albumId }) as const,
    [accountId, albumId],
  );
  const listStatus = usePhotoList(source).status;
  const title = query.data ? getDisplayTitle(query.data) : (route.params.title ?? 'Album');

  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack}>
        {query.data && <AlbumShareButton album={query.data} />}
        <SlideshowButton source={source} />
      </ScreenHeader>
      <StatusBanners accountId={accountId} />
      <PhotoGrid
        source={source}
        header={
          <CollectionHeader
            query={query}
            hasListFailed={listStatus === 'error'}
            errorMessage="This album’s details didn’t load."
          >
            {(album) =>
              // The header remounts with the first page, which would close a sheet that it opened.
              listStatus === 'pending' ? <HeaderSkeleton /> : <AlbumActions album={album} />
            }
          </CollectionHeader>
        }
        empty={{
          icon: 'albums-outline',
          title: 'This album is empty',
          message: 'Photos that are added to it appear here.',
        }}
      />
    </Screen>
  );
}
