import { View } from 'react-native';

import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import type { Account } from '../../types/api';
import { Thumbnail } from '../photos/Thumbnail';
import { Avatar } from '../ui/Avatar';
import { SourceCard } from './SourceCard';

/** Its cover is the account's newest photo, which also loads the first page that it opens on. */
export function AccountCard({ account, onPress }: { account: Account; onPress: () => void }) {
  const serviceName = useServiceInfo(account.service)?.name ?? '';
  const [cover] = usePhotoList({ kind: 'photos', accountId: account.id }).items;
  const isActive = account.status === 'active';

  return (
    <SourceCard
      title={account.displayName}
      subtitle={isActive ? serviceName : 'Sign in again'}
      isWarning={!isActive}
      onPress={onPress}
    >
      <Thumbnail
        url={cover?.thumbUrl ?? null}
        accountId={account.id}
        itemId={cover?.id}
        icon="images-outline"
        className="flex-1 rounded-2xl"
      />
      <View className="absolute bottom-2 left-2 rounded-full border-2 border-white">
        <Avatar name={account.displayName} url={account.avatarUrl} size={30} />
      </View>
    </SourceCard>
  );
}
