import { useMemo, useState, type ReactElement } from 'react';

import { AlbumGrid } from '../../components/albums/AlbumGrid';
import { CollectionHeader } from '../../components/browse/CollectionHeader';
import { PhotoGrid } from '../../components/grid/PhotoGrid';
import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { ProfileSummary } from '../../components/photos/ProfileSummary';
import { CategoryTabs, type CategoryTab } from '../../components/ui/CategoryTabs';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAlbumList, usePerson } from '../../hooks/photos/useCollections';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import type { ScreenProps } from '../../navigation/types';
import { formatPersonSummary } from '../../utils/summaries';

type PersonTab = 'photos' | 'albums';

const TABS: CategoryTab<PersonTab>[] = [
  { key: 'photos', label: 'Photos', icon: 'images-outline', selectedIcon: 'images' },
  { key: 'albums', label: 'Albums', icon: 'albums-outline', selectedIcon: 'albums' },
];

export function PersonScreen({ navigation, route }: ScreenProps<'Person'>) {
  const { accountId, personId } = route.params;
  const query = usePerson(accountId, personId);
  const [tab, setTab] = useState<PersonTab>('photos');
  const source = useMemo(
    () => ({ kind: 'photos', accountId, ownerId: personId }) as const,
    [accountId, personId],
  );
  const photoList = usePhotoList(source);
  const title =
    query.data?.name ?? route.params.title ?? photoList.items[0]?.ownerName ?? 'Photographer';

  const header = (
    <>
      <CollectionHeader
        query={query}
        hasListFailed={photoList.status === 'error'}
        errorMessage="This profile didn’t load."
      >
        {(person) => (
          <ProfileSummary
            name={person.name}
            avatarUrl={person.avatarUrl}
            summary={formatPersonSummary(person)}
            description={person.description}
          />
        )}
      </CollectionHeader>
      <CategoryTabs tabs={TABS} selectedKey={tab} onSelect={setTab} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack}>
        {tab === 'photos' && <SlideshowButton source={source} />}
      </ScreenHeader>
      <StatusBanners accountId={accountId} />
      {tab === 'photos' ? (
        <PhotoGrid
          source={source}
          header={header}
          empty={{
            icon: 'images-outline',
            title: 'No photos to show',
            message: 'Photos that they share with you appear here.',
          }}
        />
      ) : (
        <PersonAlbums accountId={accountId} ownerId={personId} header={header} />
      )}
    </Screen>
  );
}

type PersonAlbumsProps = { accountId: string | null; ownerId: string; header: ReactElement };

function PersonAlbums({ accountId, ownerId, header }: PersonAlbumsProps) {
  const list = useAlbumList({ accountId, ownerId });
  return (
    <AlbumGrid
      list={list}
      accountId={accountId}
      header={header}
      empty={{
        icon: 'albums-outline',
        title: 'No albums to show',
        message: 'Albums that they share with you appear here.',
      }}
    />
  );
}
