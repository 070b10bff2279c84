import { PhotoGrid } from '../../components/grid/PhotoGrid';
import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useExploreSource } from '../../hooks/photos/useExploreSource';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import type { ScreenProps } from '../../navigation/types';

export function ExploreScreen({ navigation }: ScreenProps<'Explore'>) {
  return <ExploreView onBack={navigation.goBack} />;
}

/** Without `onBack` it is the pane beside the sources sidebar. */
export function ExploreView({ onBack }: { onBack?: () => void }) {
  const source = useExploreSource();
  const { refresh } = usePhotoList(source);
  return (
    <Screen>
      <ScreenHeader title="Explore" onBack={onBack}>
        <SlideshowButton source={source} />
      </ScreenHeader>
      <StatusBanners accountId={source.accountId} />
      <PhotoGrid
        source={source}
        empty={{
          icon: 'compass-outline',
          title: 'Nothing to explore yet',
          message: 'Flickr hasn’t picked today’s photos.',
          action: { label: 'Check again', onPress: refresh },
        }}
      />
    </Screen>
  );
}
