import { View } from 'react-native';

import type { UploadTarget } from '../../hooks/composer/useUploadTargets';
import { describeSelection } from '../../services/composer/describeDraft';
import {
  describeIssue,
  DRAFT_ISSUES,
  type IssuesByPhoto,
} from '../../services/composer/draftIssues';
import {
  isConvertedToJpeg,
  isInspected,
  type DraftPhoto,
} from '../../services/composer/draftPhoto';
import { formatCount } from '../../utils/formatNumber';
import { Banner } from '../ui/Banner';
import { Note } from './Note';

type SelectionNoticesProps = {
  photos: DraftPhoto[];
  target: UploadTarget;
  issues: IssuesByPhoto;
  onSkip: (photos: DraftPhoto[]) => void;
};

/** What the chosen files carry, and what the target will refuse or change. */
export function SelectionNotices({ photos, target, issues, onSkip }: SelectionNoticesProps) {
  const { account, serviceName, capability } = target;
  const isRead = photos.every(isInspected);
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
      {DRAFT_ISSUES.map((issue) => {
        const flaggedPhotos = photos.filter((photo) => issues.get(photo) === issue);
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
