import { View } from 'react-native';

import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import { useGetStackItemAccess } from '../../hooks/stack/useStackItems';
import type { StackItem } from '../../services/stack/stackItem';
import { formatCount } from '../../utils/formatNumber';
import { joinSummary } from '../../utils/summaries';
import { getDisplayTitle } from '../../utils/titles';
import { Thumbnail } from '../photos/Thumbnail';
import { Text } from '../ui/Text';

export function StackItemSummary({ item }: { item: StackItem }) {
  const { accountId, thumbUrl, needsSignIn } = useGetStackItemAccess()(item);
  const serviceName = useServiceInfo(item.service)?.name;
  const countText =
    item.kind === 'album' && item.count !== null && formatCount(item.count, 'photo');
  return (
    <>
      <Thumbnail
        url={thumbUrl}
        accountId={accountId}
        icon={item.kind === 'album' ? 'albums-outline' : 'image-outline'}
      />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {getDisplayTitle(item)}
        </Text>
        <Text variant="secondary" color={needsSignIn ? 'danger' : 'secondary'} numberOfLines={1}>
          {joinSummary([
            needsSignIn ? 'Sign in to open' : countText || item.ownerName,
            serviceName,
          ])}
        </Text>
      </View>
    </>
  );
}
