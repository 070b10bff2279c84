import { ScrollView } from 'react-native';

import { CardRow } from '../../components/home/CardRow';
import { StackSection } from '../../components/home/StackSection';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { RecentSection } from '../../components/offline/RecentSection';
import { SavedAlbumCard } from '../../components/offline/SavedAlbumCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useCheckServer } from '../../hooks/offline/useCheckServer';
import { useRecentEntries } from '../../hooks/offline/useOfflineStorage';
import { useOpenSavedAlbum } from '../../hooks/offline/useOpenSavedAlbum';
import { useSavedAlbums } from '../../hooks/offline/useSavedAlbums';
import { useStackItems } from '../../hooks/stack/useStackItems';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Home without a connection: only what is on the device. */
export function OfflineHomeView() {
  const navigation = useAppNavigation();
  const checkServer = useCheckServer();
  const openSavedAlbum = useOpenSavedAlbum();
  const summaries = useSavedAlbums().filter(({ album, savedCount }) => album && savedCount > 0);
  const hasRecentPhotos = useRecentEntries().length > 0;
  const hasStackItems = useStackItems().length > 0;

  return (
    <Screen>
      <ScreenHeader title="Lightstack" />
      <StatusBanners accountId={null} />
      {summaries.length > 0 || hasRecentPhotos || hasStackItems ? (
        <ScrollView contentContainerClassName="-mt-3 pb-16">
          {summaries.length > 0 && (
            <>
              <SectionHeader
                title="Saved albums"
                className="px-4"
                action={{
                  label: 'Manage',
                  accessibilityLabel: 'Manage offline storage',
                  onPress: () => navigation.push('OfflineStorage'),
                }}
              />
              <CardRow>
                {summaries.map((summary) => (
                  <SavedAlbumCard
                    key={summary.id}
                    summary={summary}
                    onPress={() => openSavedAlbum(summary.album)}
                  />
                ))}
              </CardRow>
            </>
          )}
          {hasRecentPhotos && <RecentSection />}
          {hasStackItems && <StackSection />}
        </ScrollView>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="Nothing saved yet"
          message="Photos that you view and albums that you save appear here when you’re offline."
          action={{ label: 'Try again', onPress: checkServer }}
        />
      )}
    </Screen>
  );
}
