import { useMemo } from 'react';

import { CollectionHeader } from '../../components/browse/CollectionHeader';
import { PhotoGrid } from '../../components/grid/PhotoGrid';
import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { ProfileSummary } from '../../components/photos/ProfileSummary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useGroup } from '../../hooks/photos/useCollections';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import type { ScreenProps } from '../../navigation/types';
import { formatGroupSummary } from '../../utils/summaries';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>) {
  const { accountId, groupId } = route.params;
  const query = useGroup(accountId, groupId);
  const source = useMemo(
    () => ({ kind: 'group', accountId, groupId }) as const,
    [accountId, groupId],
  );
  const hasListFailed = usePhotoList(source).status === 'error';

  return (
    <Screen>
      <ScreenHeader
        title={query.data?.name ?? route.params.title ?? 'Group'}
        onBack={navigation.goBack}
      >
        <SlideshowButton source={source} />
      </ScreenHeader>
      <StatusBanners accountId={accountId} />
      <PhotoGrid
        source={source}
        header={
          <CollectionHeader
            query={query}
            hasListFailed={hasListFailed}
            errorMessage="This group’s details didn’t load."
          >
            {(group) => (
              <ProfileSummary
                name={group.name}
                avatarUrl={group.iconUrl}
                summary={formatGroupSummary(group)}
                description={group.description}
              />
            )}
          </CollectionHeader>
        }
        empty={{
          icon: 'people-outline',
          title: 'No photos yet',
          message: 'Photos that members add to this group appear here.',
        }}
      />
    </Screen>
  );
}
