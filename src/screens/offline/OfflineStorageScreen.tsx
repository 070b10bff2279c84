import { useState } from 'react';
import { ScrollView } from 'react-native';

import { StatusBanners } from '../../components/lists/StatusBanners';
import { SavedAlbumsSection } from '../../components/offline/SavedAlbumsSection';
import { SizeLimitSheet } from '../../components/offline/SizeLimitSheet';
import { UsageCard } from '../../components/offline/UsageCard';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useStorageActions, useStorageUsage } from '../../hooks/offline/useOfflineStorage';
import type { ScreenProps } from '../../navigation/types';
import { formatBytes } from '../../utils/formatNumber';

export function OfflineStorageScreen({ navigation }: ScreenProps<'OfflineStorage'>) {
  const usage = useStorageUsage();
  const { setLimit, clearCache } = useStorageActions();
  const [openSheet, setOpenSheet] = useState<'limit' | 'clear' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen isNarrow>
      <ScreenHeader title="Offline storage" onBack={navigation.goBack} />
      <StatusBanners accountId={null} />
      <ScrollView contentContainerClassName="px-4 pb-16">
        <UsageCard {...usage} />
        <ListRow
          icon="pie-chart-outline"
          title="Size limit"
          value={formatBytes(usage.limitBytes)}
          hasDivider
          onPress={() => setOpenSheet('limit')}
        />
        <SavedAlbumsSection />
        <Button
          label="Clear cache"
          variant="secondary"
          className="mt-6"
          isDisabled={usage.recentBytes === 0}
          onPress={() => setOpenSheet('clear')}
        />
      </ScrollView>
      <SizeLimitSheet
        limitBytes={usage.limitBytes}
        isOpen={openSheet === 'limit'}
        onSelect={setLimit}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'clear'}
        title="Clear the cache?"
        message={`This frees ${formatBytes(usage.recentBytes)} of recently viewed photos and thumbnails. Saved albums, your stack and queued uploads stay.`}
        confirmLabel={`Clear ${formatBytes(usage.recentBytes)}`}
        onClose={closeSheet}
        onConfirm={() => {
          closeSheet();
          clearCache();
        }}
      />
    </Screen>
  );
}
