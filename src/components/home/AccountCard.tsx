import { Pressable, View } from 'react-native';

import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import type { Account } from '../../types/api';
import { Thumbnail } from '../photos/Thumbnail';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

/** Its cover is the account's newest photo, which also loads the first page that it opens on. */
export function AccountCard({ account, onPress }: { account: Account; onPress: () => void }) {
  const serviceName = useServiceInfo(account.service)?.name ?? '';
  const [cover] = usePhotoList({ kind: 'photos', accountId: account.id }).items;
  const isActive = account.status === 'active';
  const subtitle = isActive ? serviceName : 'Sign in again';

  return (
    <Pressable
      role="button"
      aria-label={`${account.displayName}, ${subtitle}`}
      onPress={onPress}
      className="w-[156px] active:opacity-80"
    >
      <View>
        <Thumbnail
          url={cover?.thumbUrl ?? null}
          accountId={account.id}
          itemId={cover?.id}
          icon="images-outline"
          className="h-[108px] rounded-2xl"
        />
        <View className="absolute bottom-2 left-2 rounded-full border-2 border-white">
          <Avatar name={account.displayName} url={account.avatarUrl} size={30} />
        </View>
      </View>
      <Text variant="strong" numberOfLines={1} className="pt-2">
        {account.displayName}
      </Text>
      <Text variant="secondary" color={isActive ? 'secondary' : 'danger'} numberOfLines={1}>
        {subtitle}
      </Text>
    </Pressable>
  );
}
