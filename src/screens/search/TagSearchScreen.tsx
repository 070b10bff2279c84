import { useMemo } from 'react';

import { PhotoGrid } from '../../components/grid/PhotoGrid';
import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import type { RemotePhotoSource } from '../../services/photos/photoSource';

export function TagSearchScreen({ navigation, route }: ScreenProps<'TagSearch'>) {
  const { accountId, tag } = route.params;
  const source = useMemo<RemotePhotoSource>(
    () => ({ kind: 'search', accountId, criteria: { text: tag, area: null, owner: 'anyone' } }),
    [accountId, tag],
  );

  return (
    <Screen>
      <ScreenHeader title={tag} onBack={navigation.goBack}>
        <SlideshowButton source={source} />
      </ScreenHeader>
      <StatusBanners accountId={accountId} />
      <PhotoGrid
        source={source}
        empty={{
          icon: 'pricetag-outline',
          title: 'No photos found',
          message: `Flickr has no photos for “${tag}” yet.`,
        }}
      />
    </Screen>
  );
}
