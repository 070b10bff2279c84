import { Image } from 'expo-image';
import { View } from 'react-native';

import { useActiveAccount } from '../../hooks/accounts/useActiveAccount';
import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import { joinSummary } from '../../utils/summaries';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

const PICTURE_SIZE = 72;

/** Names the active account, or says what a guest can do. */
export function AccountSummary() {
  const account = useActiveAccount();
  const serviceName = useServiceInfo(account?.service)?.name;
  const statusText = account?.status === 'active' ? 'Signed in' : 'Sign-in expired';

  return (
    <View className="items-center gap-0.5 rounded-2xl bg-surface px-4 py-5">
      {account ? (
        <Avatar name={account.displayName} url={account.avatarUrl} size={PICTURE_SIZE} />
      ) : (
        <Image
          source={require('../../../assets/icon.png')}
          accessibilityLabel=""
          style={{ width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: 16 }}
        />
      )}
      <Text variant="section" numberOfLines={2} className="pt-2 text-center">
        {account?.displayName ?? 'Browsing as a guest'}
      </Text>
      <Text variant="secondary" className="text-center">
        {account
          ? joinSummary([serviceName, statusText])
          : 'Add an account to browse and upload your own photos.'}
      </Text>
    </View>
  );
}
