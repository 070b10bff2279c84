import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useGroupList } from '../../hooks/photos/useCollections';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { GroupSource } from '../../services/photos/collectionRequests';
import { formatGroupSummary } from '../../utils/summaries';
import { PagedListView } from '../lists/PagedListView';
import { Avatar } from '../ui/Avatar';
import type { EmptyStateProps } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { ListSkeleton } from '../ui/Skeleton';

type GroupListProps = { source: GroupSource; empty: EmptyStateProps; header?: ReactElement };

export function GroupList({ source, empty, header }: GroupListProps) {
  const list = useGroupList(source);
  const navigation = useAppNavigation();
  const { accountId } = source;
  return (
    <PagedListView
      list={list}
      rows={list.items}
      accountId={accountId}
      keyExtractor={(group) => group.id}
      renderItem={({ item: group }) => (
        <View className="px-4">
          <ListRow
            leading={<Avatar name={group.name} url={group.iconUrl} size={52} />}
            title={group.name}
            subtitle={formatGroupSummary(group)}
            onPress={() =>
              navigation.push('Group', { accountId, groupId: group.id, title: group.name })
            }
          />
        </View>
      )}
      skeleton={<ListSkeleton />}
      empty={empty}
      header={header}
    />
  );
}
