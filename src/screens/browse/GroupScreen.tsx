import { useMemo } from 'react';

import { PhotoGrid } from '../../components/grid/PhotoGrid';
import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { ProfileSummary } from '../../components/photos/ProfileSummary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useGroup } from '../../hooks/photos/useCollections';
import type { ScreenProps } from '../../navigation/types';
import { formatGroupSummary } from '../../utils/summaries';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>) {
  const { accountId, groupId } = route.params;
  const { data: group } = useGroup(accountId, groupId);
  const source = useMemo(
    () => ({ kind: 'group', accountId, groupId }) as const,
    [accountId, groupId],
  );

  return (
    <Screen>
      <ScreenHeader title={group?.name ?? 'Group'} onBack={navigation.goBack}>
        <SlideshowButton source={source} />
      </ScreenHeader>
      <StatusBanners accountId={accountId} />
      <PhotoGrid
        source={source}
        header={
          <ProfileSummary
            name={group?.name ?? ''}
            avatarUrl={group?.iconUrl ?? null}
            summary={group ? formatGroupSummary(group) : ''}
            description={group?.description ?? ''}
          />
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
