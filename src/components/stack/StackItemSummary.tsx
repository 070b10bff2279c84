import { View } from 'react-native';

import { useGetStackItemAccess } from '../../hooks/stack/useStackItems';
import { useStackItemSource } from '../../hooks/stack/useStackItemSource';
import type { StackItem } from '../../services/stack/stackItem';
import { getDisplayTitle } from '../../utils/titles';
import { Thumbnail } from '../photos/Thumbnail';
import { Text } from '../ui/Text';

export function StackItemSummary({ item }: { item: StackItem }) {
  const { accountId, thumbUrl, needsSignIn } = useGetStackItemAccess()(item);
  const sourceText = useStackItemSource(item);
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
          {sourceText}
        </Text>
      </View>
    </>
  );
}
