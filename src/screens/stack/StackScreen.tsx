import { useState } from 'react';
import { View } from 'react-native';

import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { SaveOfflineChip } from '../../components/offline/SaveOfflineChip';
import { StackList } from '../../components/stack/StackList';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useEmailLinks } from '../../hooks/sharing/useEmailLinks';
import { useStackActions } from '../../hooks/stack/useStackActions';
import { useStackItems } from '../../hooks/stack/useStackItems';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCount } from '../../utils/formatNumber';

export function StackScreen() {
  const navigation = useAppNavigation();
  const items = useStackItems();
  const { clearStack } = useStackActions();
  const { emailLinks, sheetProps: emailSheetProps } = useEmailLinks();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const hasItems = items.length > 0;

  return (
    <Screen isNarrow>
      <ScreenHeader title="Stack">
        {hasItems && (
          <>
            <SlideshowButton source={{ kind: 'stack' }} />
            <IconButton
              icon="trash-outline"
              label="Clear stack"
              onPress={() => setIsConfirmingClear(true)}
            />
          </>
        )}
      </ScreenHeader>
      <StatusBanners accountId={null} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4">
        <View className="flex-row items-center gap-1.5 py-1">
          <Icon name="lock-closed" size={13} color="secondary" />
          <Text variant="secondary">Only on this device</Text>
        </View>
        {items.some((item) => item.kind === 'photo') && <SaveOfflineChip album={null} />}
      </View>
      {hasItems ? (
        <>
          <StackList items={items} />
          <Button
            label="Email all"
            icon="mail"
            className="mx-4 my-3"
            onPress={() => emailLinks(items)}
          />
        </>
      ) : (
        <EmptyState
          icon="layers-outline"
          title="Your stack is empty"
          message="Long-press any photo to add it here."
          action={{ label: 'Explore photos', onPress: () => navigation.push('Explore') }}
        />
      )}
      <ConfirmSheet {...emailSheetProps} />
      <ConfirmSheet
        isOpen={isConfirmingClear}
        title="Clear your stack?"
        message={`This removes ${formatCount(items.length, 'item')} from the stack. The photos and albums themselves are not deleted.`}
        confirmLabel="Remove all"
        onClose={() => setIsConfirmingClear(false)}
        onConfirm={() => {
          setIsConfirmingClear(false);
          clearStack();
        }}
      />
    </Screen>
  );
}
