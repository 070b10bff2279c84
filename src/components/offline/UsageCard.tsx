import { View } from 'react-native';

import type { StorageUsage } from '../../hooks/offline/useOfflineStorage';
import { formatBytes } from '../../utils/formatNumber';
import { Text } from '../ui/Text';

export function UsageCard({ savedBytes, recentBytes, limitBytes }: StorageUsage) {
  const usedBytes = savedBytes + recentBytes;
  const getWidth = (bytes: number) =>
    `${(bytes / Math.max(limitBytes, usedBytes)) * 100}%` as const;

  return (
    <View className="gap-3 rounded-2xl bg-surface p-4">
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="title">{formatBytes(usedBytes)}</Text>
        <Text variant="secondary">of {formatBytes(limitBytes)}</Text>
      </View>
      <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-border">
        <View className="bg-accent" style={{ width: getWidth(savedBytes) }} />
        <View className="bg-amber" style={{ width: getWidth(recentBytes) }} />
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendItem colorClassName="bg-accent" label={`Saved albums ${formatBytes(savedBytes)}`} />
        <LegendItem
          colorClassName="bg-amber"
          label={`Recently viewed ${formatBytes(recentBytes)}`}
        />
      </View>
      {savedBytes >= limitBytes && (
        <Text variant="secondary">
          Saved albums fill the limit, so the photos that you view aren’t kept. Raise it to keep
          them.
        </Text>
      )}
    </View>
  );
}

function LegendItem({ colorClassName, label }: { colorClassName: string; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${colorClassName}`} />
      <Text variant="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}
