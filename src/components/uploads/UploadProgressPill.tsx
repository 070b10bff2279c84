import { Pressable, View } from 'react-native';

import { useQueueSummary } from '../../hooks/uploads/useQueueSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { describeDoneCount, describeQueueStatus } from '../../services/uploads/describeUploads';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { QUEUE_STATUS_ICONS } from './queueStatusIcons';

/** Shows the queue's progress and opens Uploads. It renders nothing while no job is pending. */
export function UploadProgressPill() {
  const navigation = useAppNavigation();
  const summary = useQueueSummary();
  if (!summary) return null;
  const statusText = describeQueueStatus(summary);
  const countText = describeDoneCount(summary);

  return (
    <Pressable
      role="button"
      aria-label={`${statusText}, ${countText}. Open Uploads`}
      onPress={() => navigation.navigate('Uploads')}
      className="mb-2.5 min-h-12 w-[94%] max-w-md flex-row items-center gap-3 rounded-2xl border border-border bg-sheet px-3.5 py-2.5 shadow-lg active:opacity-80"
    >
      <Icon
        name={QUEUE_STATUS_ICONS[summary.status]}
        color={summary.status === 'failed' ? 'danger' : 'accent'}
      />
      <View aria-hidden className="flex-1 gap-1.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {statusText}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {countText}
          </Text>
        </View>
        <ProgressBar progress={summary.sentFraction} label="All uploads" />
      </View>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Pressable>
  );
}
