import { PhotoGrid } from '../../components/grid/PhotoGrid';
import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { RECENT_SOURCE } from '../../services/offline/readSavedPhotos';

export function RecentlyViewedScreen({ navigation }: ScreenProps<'RecentlyViewed'>) {
  return (
    <Screen>
      <ScreenHeader title="Recently viewed" onBack={navigation.goBack}>
        <SlideshowButton source={RECENT_SOURCE} />
      </ScreenHeader>
      <StatusBanners accountId={null} />
      <PhotoGrid
        source={RECENT_SOURCE}
        empty={{
          icon: 'time-outline',
          title: 'No photos yet',
          message: 'Photos that you open are kept here for when you’re offline.',
        }}
      />
    </Screen>
  );
}
