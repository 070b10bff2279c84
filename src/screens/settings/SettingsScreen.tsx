import { ScrollView } from 'react-native';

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
      <ScrollView contentContainerClassName="px-4 pb-6">
        <ListRow
          icon="person-circle-outline"
          title="Accounts"
          subtitle="Flickr, cloud storage and social networks"
          value={accountCount === 0 ? 'None' : String(accountCount)}
          hasDivider
          onPress={() => navigation.push('Accounts')}
        />
        <ListRow
          icon="cloud-upload-outline"
          title="Uploads"
          subtitle="Progress, retries and Wi-Fi only"
          hasDivider
          onPress={() => navigation.push('Uploads')}
        />
        <ListRow
          icon="download-outline"
          title="Offline storage"
          subtitle="Saved albums and cache size"
          hasDivider
          onPress={() => navigation.push('OfflineStorage')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About"
          subtitle="Version and privacy"
          onPress={() => navigation.push('About')}
        />
      </ScrollView>
    </Screen>
  );
}
