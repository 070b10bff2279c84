import { Pressable, View } from 'react-native';

import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import { useIsRowStacked } from '../../hooks/useScaledWindowWidth';
import type { Account } from '../../types/api';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ExpiredAccountBanner } from './ExpiredAccountBanner';

const STATUS_LABELS: Record<Account['status'], string> = {
  active: 'Signed in',
  expired: 'Expired',
  revoked: 'Access revoked',
};

type AccountRowProps = { account: Account; onOpen: () => void; onSignOut: () => void };

export function AccountRow({ account, onOpen, onSignOut }: AccountRowProps) {
  const serviceName = useServiceInfo(account.service)?.name ?? '';
  const { displayName, status } = account;
  const isActive = status === 'active';
  const statusColor = isActive ? 'success' : 'on-highlight';
  const isStacked = useIsRowStacked();

  return (
    <View testID="account-row" className="gap-2 border-b border-border py-3">
      <View className={`flex-row flex-wrap items-center gap-x-3 ${isStacked ? 'justify-end' : ''}`}>
        <Pressable
          role="button"
          aria-label={`${displayName}, ${serviceName}, ${STATUS_LABELS[status]}`}
          onPress={onOpen}
          className={`flex-row items-center gap-3 active:opacity-60 ${isStacked ? 'w-full' : 'flex-1'}`}
        >
          <Avatar name={displayName} url={account.avatarUrl} size={52} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={2}>
              {displayName}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="secondary">{serviceName}</Text>
              <View className="flex-row items-center gap-1">
                <Icon
                  name={isActive ? 'checkmark-circle' : 'alert-circle'}
                  size={14}
                  color={statusColor}
                />
                <Text variant="secondary" color={statusColor}>
                  {STATUS_LABELS[status]}
                </Text>
              </View>
            </View>
          </View>
        </Pressable>
        <Chip
          label="Sign out"
          accessibilityLabel={`Sign out of ${displayName}, ${serviceName}`}
          onPress={onSignOut}
        />
      </View>
      <ExpiredAccountBanner accountId={account.id} message="This account is paused." />
    </View>
  );
}
