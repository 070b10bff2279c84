import { View } from 'react-native';

import { useJobStatus } from '../../hooks/uploads/useJobStatus';
import { getJobTitle } from '../../services/uploads/describeUploads';
import type { UploadJob } from '../../services/uploads/uploadJob';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** The only part of a row that renders on a progress event. */
export function JobStatus({ job }: { job: UploadJob }) {
  const { text, sentFraction } = useJobStatus(job);
  const hasProgress = job.state === 'uploading' || job.state === 'processing';
  return (
    <View className="gap-1.5">
      <Text variant="secondary" color={job.state === 'failed' ? 'danger' : 'secondary'}>
        {text}
      </Text>
      {hasProgress && (
        <ProgressBar progress={sentFraction} label={`Upload of ${getJobTitle(job)}`} />
      )}
    </View>
  );
}
