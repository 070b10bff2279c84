import { Pressable } from 'react-native';

import { useQueueState } from '../../hooks/uploads/useQueueState';
import { useQueueSummary } from '../../hooks/uploads/useQueueSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { describeQueueBriefly } from '../../services/uploads/describeUploads';
import { hasUnqueuedPhotos } from '../../services/uploads/queueState';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { QUEUE_STATUS_ICONS } from './queueStatusIcons';

/** Opens Uploads. It shows while a job is pending, or while photos that have no job need the user. */
export function UploadProgressPill() {
  const navigation = useAppNavigation();
  const summary = useQueueSummary();
  const needsAttention = useQueueState(hasUnqueuedPhotos);
  if (!summary && !needsAttention) return null;
  const text = summary ? describeQueueBriefly(summary) : 'Some photos weren’t uploaded';

  return (
    <Pressable
      role="button"
      aria-label={`${text}. Open Uploads`}
      onPress={() => navigation.navigate('Uploads')}
      className="mb-3 min-h-11 max-w-[90%] flex-row items-center gap-2 rounded-3xl bg-toast px-4 py-2 shadow-lg active:opacity-80"
    >
      <Icon name={QUEUE_STATUS_ICONS[summary?.status ?? 'failed']} size={18} color="white" />
      <Text variant="label" color="white" className="shrink tabular-nums">
        {text}
      </Text>
    </Pressable>
  );
}
