import { ScrollView } from 'react-native';

import { SourceIcon } from '../../components/home/SourceIcon';
import { AccountSummary } from '../../components/settings/AccountSummary';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAccounts } from '../../hooks/accounts/useAccounts';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const accountCount = useAccounts().length;
  return (
    <Screen isNarrow>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerClassName="gap-1 px-4 pb-16">
        <AccountSummary />
        <ListRow
          leading={<SourceIcon name="person-circle" />}
          title="Accounts"
          subtitle="Flickr, cloud storage and social networks"
          value={accountCount === 0 ? 'None' : String(accountCount)}
          onPress={() => navigation.push('Accounts')}
        />
        <ListRow
          leading={<SourceIcon name="cloud-upload" />}
          title="Uploads"
          subtitle="Progress, retries and Wi-Fi only"
          onPress={() => navigation.push('Uploads')}
        />
        <ListRow
          leading={<SourceIcon name="download" />}
          title="Offline storage"
          subtitle="Saved albums and cache size"
          onPress={() => navigation.push('OfflineStorage')}
        />
        <ListRow
          leading={<SourceIcon name="information-circle" />}
          title="About"
          subtitle="Version and privacy"
          onPress={() => navigation.push('About')}
        />
      </ScrollView>
    </Screen>
  );
}
