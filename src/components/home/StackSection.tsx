import { Pressable } from 'react-native';

import { useOpenStackItem } from '../../hooks/stack/useOpenStackItem';
import { useGetStackItemAccess, useStackItems } from '../../hooks/stack/useStackItems';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCount } from '../../utils/formatNumber';
import { getDisplayTitle } from '../../utils/titles';
import { Thumbnail } from '../photos/Thumbnail';
import { SectionHeader } from '../ui/SectionHeader';
import { CardRow } from './CardRow';

const MAX_PREVIEW_COUNT = 12;

export function StackSection() {
  const navigation = useAppNavigation();
  const items = useStackItems();
  const getAccess = useGetStackItemAccess();
  const openItem = useOpenStackItem();
  const countText = formatCount(items.length, 'item');

  return (
    <>
      <SectionHeader
        title="Stack"
        className="px-4"
        action={{
          label: countText,
          accessibilityLabel: `Stack, ${countText}`,
          onPress: () => navigation.navigate('Tabs', { screen: 'StackTab' }),
        }}
      />
      <CardRow>
        {items.slice(0, MAX_PREVIEW_COUNT).map((item) => {
          const { accountId, thumbUrl } = getAccess(item);
          return (
            <Pressable
              key={item.id}
              role="button"
              aria-label={getDisplayTitle(item)}
              onPress={() => openItem(item)}
              className="active:opacity-80"
            >
              <Thumbnail
                url={thumbUrl}
                accountId={accountId}
                className="h-[104px] w-[104px] rounded-xl"
              />
            </Pressable>
          );
        })}
      </CardRow>
    </>
  );
}
