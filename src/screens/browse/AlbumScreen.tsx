import { useMemo } from 'react';

import { AlbumActions } from '../../components/albums/AlbumActions';
import { PhotoGrid } from '../../components/grid/PhotoGrid';
import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAlbum } from '../../hooks/photos/useCollections';
import type { ScreenProps } from '../../navigation/types';
import { getDisplayTitle } from '../../utils/titles';

export function AlbumScreen({ navigation, route }: ScreenProps<'Album'>) {
  const { accountId, albumId } = route.params;
  const { data: album } = useAlbum(accountId, albumId);
  const source = useMemo(
    () => ({ kind: 'album', accountId, albumId }) as const,
    [accountId, albumId],
  );

  return (
    <Screen>
      <ScreenHeader title={album ? getDisplayTitle(album) : 'Album'} onBack={navigation.goBack}>
        <SlideshowButton source={source} />
      </ScreenHeader>
      <StatusBanners accountId={accountId} />
      <PhotoGrid
        source={source}
        header={album && <AlbumActions album={album} />}
        empty={{
          icon: 'albums-outline',
          title: 'This album is empty',
          message: 'Photos that are added to it appear here.',
        }}
      />
    </Screen>
  );
}
