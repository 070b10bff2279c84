import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccounts } from '../../hooks/accounts/useAccounts';
import { useServiceCatalog } from '../../hooks/accounts/useServiceInfo';
import { useStackItems } from '../../hooks/stack/useStackItems';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCount } from '../../utils/formatNumber';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SourceIcon } from './SourceIcon';

export type SourcePane = 'explore' | 'groups' | 'library' | 'stack';

type SourcesSidebarProps = {
  pane: SourcePane;
  activeAccountId: string | null;
  onSelectPane: (pane: SourcePane) => void;
  onSelectAccount: (accountId: string) => void;
};

export function SourcesSidebar(props: SourcesSidebarProps) {
  const { pane, activeAccountId, onSelectPane, onSelectAccount } = props;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const accounts = useAccounts();
  const services = useServiceCatalog();
  const stackItemCount = useStackItems().length;
  const getPaneProps = (name: SourcePane) => ({
    isSelected: pane === name,
    onPress: () => onSelectPane(name),
  });

  return (
    <View className="w-64 border-r border-border bg-background" style={{ paddingTop: insets.top }}>
      <ScreenHeader title="Sources" />
      <ScrollView contentContainerClassName="px-2 pb-8">
        <SourceRow
          title="Explore"
          subtitle="Public photos"
          leading={<SourceIcon name="compass" />}
          {...getPaneProps('explore')}
        />
        <SourceRow
          title="Groups"
          subtitle="Shared photo pools"
          leading={<SourceIcon name="people" />}
          {...getPaneProps('groups')}
        />
        {accounts.map(({ id, displayName, avatarUrl, service, status }) => (
          <SourceRow
            key={id}
            title={displayName}
            subtitle={status === 'active' ? (services[service]?.name ?? '') : 'Sign in again'}
            leading={<Avatar name={displayName} url={avatarUrl} />}
            isSelected={pane === 'library' && id === activeAccountId}
            onPress={() => onSelectAccount(id)}
          />
        ))}
        <SourceRow
          title="Stack"
          subtitle={formatCount(stackItemCount, 'item')}
          leading={<SourceIcon name="layers" />}
          {...getPaneProps('stack')}
        />
        <View className="px-5">
          <ListRow
            icon="add"
            title="Add account"
            trailing={null}
            onPress={() => navigation.push('AddAccount')}
          />
        </View>
      </ScrollView>
    </View>
  );
}

type SourceRowProps = {
  title: string;
  subtitle: string;
  leading: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

function SourceRow({ isSelected, onPress, ...rowProps }: SourceRowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={`${rowProps.title}, ${rowProps.subtitle}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={`rounded-xl px-2 active:opacity-60 ${isSelected ? 'bg-surface' : ''}`}
    >
      <ListRow {...rowProps} />
    </Pressable>
  );
}
