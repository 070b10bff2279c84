import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { AccountSheet, type AccountChoice } from './AccountSheet';

type AccountPickerProps = AccountChoice & {
  title?: string;
  hasManagementRows?: boolean;
  isNameVisible?: boolean;
};

/** A header pill that names the selected account and opens a sheet to choose another. */
export function AccountPicker({
  title = 'Choose account',
  isNameVisible = true,
  ...props
}: AccountPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { displayName, avatarUrl, status } = props.selectedAccount;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}, ${displayName}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink justify-center active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5 rounded-full bg-surface py-1 pl-1 pr-3">
          <Avatar name={displayName} url={avatarUrl} size={28} />
          {isNameVisible && (
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5} className="shrink">
              {displayName}
            </Text>
          )}
          {status !== 'active' && <Icon name="alert-circle" size={16} color="on-highlight" />}
          <Icon name="chevron-down" size={14} />
        </View>
      </Pressable>
      <AccountSheet {...props} title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
