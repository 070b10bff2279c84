import { View } from 'react-native';

import type { GetIssue } from '../../hooks/composer/useDraftIssues';
import type { UploadTarget } from '../../hooks/composer/useUploadTargets';
import { describeIssue, describeSelection } from '../../services/composer/describeDraft';
import {
  isConvertedToJpeg,
  type DraftIssue,
  type DraftPhoto,
} from '../../services/composer/draftPhoto';
import { formatCount } from '../../utils/formatNumber';
import { Banner } from '../ui/Banner';
import { Note } from './Note';

const ISSUES: DraftIssue[] = ['unsupported', 'too_large', 'duplicate'];

type SelectionNoticesProps = {
  photos: DraftPhoto[];
  target: UploadTarget;
  getIssue: GetIssue;
  onSkip: (photos: DraftPhoto[]) => void;
};

/** What the chosen files carry, and what the target will refuse or change. */
export function SelectionNotices({ photos, target, getIssue, onSkip }: SelectionNoticesProps) {
  const { account, serviceName, capability } = target;
  const isRead = photos.every(({ inspection }) => inspection);
  const convertedCount = photos.filter((photo) => isConvertedToJpeg(photo, capability)).length;

  return (
    <View className="gap-2">
      <Note
        icon={isRead ? 'checkmark-circle' : 'hourglass-outline'}
        color={isRead ? 'success' : 'secondary'}
        text={describeSelection(photos)}
      />
      {convertedCount > 0 && (
        <Note
          text={`If ${serviceName} refuses HEIC, ${formatCount(convertedCount, 'photo goes', 'photos go')} as a full-quality JPEG with the same camera data.`}
        />
      )}
      {ISSUES.map((issue) => {
        const flaggedPhotos = photos.filter((photo) => getIssue(photo) === issue);
        return (
          flaggedPhotos.length > 0 && (
            <Banner
              key={issue}
              message={describeIssue(issue, flaggedPhotos, {
                serviceName,
                accountName: account.displayName,
              })}
              action={{
                label: flaggedPhotos.length === 1 ? 'Skip it' : 'Skip them',
                onPress: () => onSkip(flaggedPhotos),
              }}
            />
          )
        );
      })}
    </View>
  );
}
