import { View } from 'react-native';

import { formatCount } from '../../utils/formatNumber';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

/** Shown while the server indexes a storage account. The total is unknown until it finishes. */
export function SyncProgress({ foundCount, noun }: { foundCount: number; noun: string }) {
  return (
    <View className="mx-4 my-2 min-h-11 flex-row items-center gap-2.5 rounded-xl bg-surface px-3">
      <Spinner label="Looking for photos" />
      <Text variant="secondary" color="primary" className="flex-1 py-2.5">
        Looking for photos…{foundCount > 0 && ` ${formatCount(foundCount, noun)} so far`}
      </Text>
    </View>
  );
}
