import { View } from 'react-native';

import { useQueueActions } from '../../hooks/uploads/useQueueActions';
import { useQueueState } from '../../hooks/uploads/useQueueState';
import { useQueueSummary } from '../../hooks/uploads/useQueueSummary';
import { describeQueueProgress, describeQueueStatus } from '../../services/uploads/describeUploads';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { QUEUE_STATUS_ICONS } from './queueStatusIcons';

export function QueueSummaryCard({ onCancelAll }: { onCancelAll: () => void }) {
  const summary = useQueueSummary();
  const isPaused = useQueueState((state) => state.isPaused);
  const { updateSettings, retryAll } = useQueueActions();
  if (!summary) return null;
  const isPausable = isPaused || (summary.status !== 'failed' && summary.status !== 'processing');

  return (
    <View className="rounded-2xl border border-border px-4 pb-2 pt-3.5">
      <View className="flex-row items-center gap-2">
        <Icon
          name={QUEUE_STATUS_ICONS[summary.status]}
          color={summary.status === 'failed' ? 'danger' : 'accent'}
        />
        <Text variant="strong" className="flex-1">
          {describeQueueStatus(summary)}
        </Text>
      </View>
      <View className="gap-2 pb-1 pt-3">
        <ProgressBar progress={summary.sentFraction} label="All uploads" />
        <Text variant="secondary">{describeQueueProgress(summary)}</Text>
        {summary.status === 'uploading' && (
          <Text variant="caption">
            The screen stays on because new uploads only start while Lightstack is open.
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {isPausable && (
          <Chip
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume all' : 'Pause all'}
            isSelected={isPaused}
            onPress={() => updateSettings({ isPaused: !isPaused })}
          />
        )}
        {summary.failedCount > 0 && <Chip icon="refresh" label="Retry all" onPress={retryAll} />}
        <Chip icon="close" label="Cancel all" onPress={onCancelAll} />
      </View>
    </View>
  );
}
