import { useAppNavigation } from '../../hooks/useAppNavigation';
import { GroupList } from '../groups/GroupList';

export function GroupsTab({ accountId }: { accountId: string }) {
  const navigation = useAppNavigation();
  return (
    <GroupList
      source={{ accountId }}
      empty={{
        icon: 'people-outline',
        title: 'No groups yet',
        message: 'Groups that you join appear here.',
        action: { label: 'Find groups', onPress: () => navigation.push('GroupSearch') },
      }}
    />
  );
}
