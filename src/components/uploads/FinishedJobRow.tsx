import { Pressable, View } from 'react-native';

import { useJobStatus } from '../../hooks/uploads/useJobStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getJobTitle } from '../../services/uploads/describeUploads';
import type { UploadJob } from '../../services/uploads/uploadJob';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FinishedJobThumbnail } from './FinishedJobThumbnail';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 py-1.5';

/** A done or cancelled job. A done one opens its photo. */
export function FinishedJobRow({ job }: { job: UploadJob }) {
  const navigation = useAppNavigation();
  const { text } = useJobStatus(job);
  const { accountId, photoId, notices } = job;
  const isDone = job.state === 'done';

  const content = (
    <>
      <FinishedJobThumbnail job={job} />
      <View className="flex-1">
        <Text variant="strong" color={isDone ? 'primary' : 'secondary'} numberOfLines={1}>
          {getJobTitle(job)}
        </Text>
        <Text variant="secondary">{text}</Text>
        {notices.map((notice) => (
          <Text key={notice} variant="caption" color="on-highlight" className="pt-0.5">
            {notice}
          </Text>
        ))}
      </View>
      {isDone && (
        <View className="w-11 items-center">
          <Icon name="checkmark-circle" size={24} color="success" />
        </View>
      )}
    </>
  );

  if (!photoId) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[getJobTitle(job), text, ...notices, 'uploaded'].join(', ')}
      onPress={() =>
        navigation.navigate('Viewer', { source: { kind: 'photo', accountId, photoId }, photoId })
      }
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
