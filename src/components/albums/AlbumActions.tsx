import { View } from 'react-native';

import { useStackActions } from '../../hooks/stack/useStackActions';
import { useIsInStack } from '../../hooks/stack/useStackItems';
import type { Album } from '../../types/api';
import { formatCount } from '../../utils/formatNumber';
import { joinSummary } from '../../utils/summaries';
import { SaveOfflineChip } from '../offline/SaveOfflineChip';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

/** The summary and actions above an album's photos. */
export function AlbumActions({ album }: { album: Album }) {
  const isInStack = useIsInStack(album.id);
  const { toggleInStack } = useStackActions();
  return (
    <View className="pb-2">
      <Text variant="secondary" className="px-4">
        {joinSummary([album.count !== null && formatCount(album.count, 'photo'), album.ownerName])}
      </Text>
      <View className="flex-row flex-wrap gap-x-2 px-4 pt-1">
        <SaveOfflineChip album={album} />
        <Chip
          icon={isInStack ? 'layers' : 'layers-outline'}
          label={isInStack ? 'In stack' : 'Add to stack'}
          isSelected={isInStack}
          onPress={() => toggleInStack(album)}
        />
      </View>
    </View>
  );
}
