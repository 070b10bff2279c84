import { ScrollView, View } from 'react-native';

import { AccountSwitcher } from '../../components/accounts/AccountSwitcher';
import { ExploreCard } from '../../components/home/ExploreCard';
import { PopularSection } from '../../components/home/PopularSection';
import { SourceIcon } from '../../components/home/SourceIcon';
import { SourcesSection } from '../../components/home/SourcesSection';
import { StackSection } from '../../components/home/StackSection';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useActiveAccount } from '../../hooks/accounts/useActiveAccount';
import { usePrefetchGridImages } from '../../hooks/grid/usePrefetchGridImages';
import { useExploreSource } from '../../hooks/photos/useExploreSource';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import { useStackItems } from '../../hooks/stack/useStackItems';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLayout } from '../../hooks/useLayout';
import type { Photo } from '../../types/api';
import { OfflineHomeView } from '../offline/OfflineHomeView';
import { SplitHomeView } from './SplitHomeView';

export function HomeScreen() {
  const isOffline = useIsOffline();
  const isExpanded = useLayout() === 'expanded';
  if (isOffline) return <OfflineHomeView />;
  return isExpanded ? <SplitHomeView /> : <TiledHomeView />;
}

function TiledHomeView() {
  const navigation = useAppNavigation();
  const activeAccount = useActiveAccount();
  const explorePhotos = usePhotoList(useExploreSource()).items;
  const cover = explorePhotos.find(isLandscape) ?? explorePhotos[0];
  const isStackEmpty = useStackItems().length === 0;
  // Explore is a guest's only source, and so the screen that a guest opens next.
  usePrefetchGridImages(explorePhotos, activeAccount === null);

  return (
    <Screen>
      <ScreenHeader title="Lightstack">
        <AccountSwitcher />
      </ScreenHeader>
      <StatusBanners accountId={activeAccount?.id ?? null} />
      <ScrollView contentContainerClassName="pb-16">
        <ExploreCard cover={cover} onPress={() => navigation.push('Explore')} />
        <SourcesSection />
        {!isStackEmpty && <StackSection />}
        <PopularSection excludedPhoto={cover} />
        <View className="px-4">
          <SectionHeader title="Discover" />
          <ListRow
            leading={<SourceIcon name="people" />}
            title="Groups"
            subtitle="Photo pools on every subject"
            onPress={() => navigation.push('GroupSearch')}
          />
          {isStackEmpty && (
            <ListRow
              leading={<SourceIcon name="layers" />}
              title="Stack"
              subtitle="A private list of photos to come back to"
              onPress={() => navigation.navigate('Tabs', { screen: 'StackTab' })}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

/** A panorama is too short to fill the card sharply. */
function isLandscape({ width, height }: Photo): boolean {
  return width !== null && height !== null && width > height && width < height * 2;
}
