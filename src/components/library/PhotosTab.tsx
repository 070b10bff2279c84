import { useState } from 'react';
import { View } from 'react-native';

import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RemotePhotoSource } from '../../services/photos/photoSource';
import type { Account } from '../../types/api';
import { formatMonth } from '../../utils/formatDate';
import { PhotoGrid } from '../grid/PhotoGrid';
import { Chip } from '../ui/Chip';
import type { EmptyStateProps } from '../ui/EmptyState';
import { MonthPickerSheet } from './MonthPickerSheet';
import { SyncProgress } from './SyncProgress';

type PhotosTabProps = {
  account: Account;
  source: RemotePhotoSource;
  /** The month at which the list starts; null for the newest photos. */
  month: Date | null;
  onMonthChange: (month: Date | null) => void;
};

export function PhotosTab({ account, source, month, onMonthChange }: PhotosTabProps) {
  const navigation = useAppNavigation();
  const capabilities = useServiceInfo(account.service)?.capabilities;
  const { items, totalCount, isSyncing } = usePhotoList(source);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [newestPhoto] = usePhotoList({ kind: 'photos', accountId: account.id }).items;
  // An account that was empty when it was linked has no photo from before then.
  const firstAddedAt = account.firstAddedAt ?? account.addedAt;

  function selectMonth(selectedMonth: Date | null): void {
    setIsPickerOpen(false);
    onMonthChange(selectedMonth);
  }

  const uploadAction = { label: 'Upload photos', onPress: () => navigation.navigate('Composer') };
  const empty: EmptyStateProps = month
    ? {
        icon: 'calendar-outline',
        title: 'No photos that early',
        message: `Nothing was added in or before ${formatMonth(month)}.`,
        action: { label: 'Show newest', onPress: () => onMonthChange(null) },
      }
    : {
        icon: 'images-outline',
        title: 'No photos yet',
        message: `Photos that you add to ${account.displayName} appear here.`,
        action: capabilities?.upload ? uploadAction : undefined,
      };

  return (
    <View className="flex-1">
      {isSyncing && <SyncProgress foundCount={totalCount ?? items.length} noun="photo" />}
      <View className="flex-1">
        <PhotoGrid source={source} empty={empty} />
        {capabilities?.monthJump && newestPhoto?.addedAt && (
          <View className="absolute right-4 top-0.5">
            <Chip
              icon="calendar-outline"
              label={month ? formatMonth(month) : 'Month'}
              accessibilityLabel={
                month ? `Jump to a month, ${formatMonth(month)}` : 'Jump to a month'
              }
              isSelected={month !== null}
              onPress={() => setIsPickerOpen(true)}
            />
            <MonthPickerSheet
              isOpen={isPickerOpen}
              firstAddedAt={firstAddedAt}
              lastAddedAt={newestPhoto.addedAt}
              selectedMonth={month}
              onSelect={selectMonth}
              onClose={() => setIsPickerOpen(false)}
            />
          </View>
        )}
      </View>
    </View>
  );
}
