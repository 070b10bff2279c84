import { View } from 'react-native';

import { useQueueActions } from '../../hooks/uploads/useQueueActions';
import { useStagedFileUri } from '../../hooks/uploads/useStagedFileUri';
import { useScaledWindowWidth } from '../../hooks/useScaledWindowWidth';
import { getJobTitle } from '../../services/uploads/describeUploads';
import type { UploadJob } from '../../services/uploads/uploadJob';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { JobStatus } from './JobStatus';
import { LocalThumbnail } from './LocalThumbnail';

/** In a narrower window, two buttons side by side leave an error message a few words per line. */
const MIN_WIDTH_FOR_BUTTON_ROW = 360;

export function PendingJobRow({ job }: { job: UploadJob }) {
  const { retryJob, cancelJob } = useQueueActions();
  const uri = useStagedFileUri(job);
  const title = getJobTitle(job);
  const hasButtonRow = useScaledWindowWidth() >= MIN_WIDTH_FOR_BUTTON_ROW;

  return (
    <View className="flex-row items-center gap-3 py-1.5">
      <LocalThumbnail uri={uri} className="h-16 w-16 rounded-xl" />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <JobStatus key={job.retryAt} job={job} />
      </View>
      <View className={hasButtonRow ? 'flex-row gap-1' : ''}>
        {job.state === 'failed' && (
          <IconButton icon="refresh" label={`Retry ${title}`} onPress={() => retryJob(job.id)} />
        )}
        <IconButton icon="close" label={`Cancel ${title}`} onPress={() => cancelJob(job.id)} />
      </View>
    </View>
  );
}
