import { View } from 'react-native';

import type { Photo } from '../../types/api';
import { formatTakenDate } from '../../utils/formatDate';
import { joinSummary } from '../../utils/summaries';
import { getDisplayTitle } from '../../utils/titles';
import { Text } from '../ui/Text';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 };

/** A photo's title, owner and date, for a black background. */
export function PhotoCaption({ photo, className = '' }: { photo: Photo; className?: string }) {
  return (
    <View pointerEvents="none" className={className}>
      <Text variant="strong" color="white" {...TEXT_PROPS}>
        {getDisplayTitle(photo)}
      </Text>
      <Text variant="secondary" color="on-black-secondary" {...TEXT_PROPS}>
        {joinSummary([photo.ownerName, photo.takenAt && formatTakenDate(photo.takenAt)])}
      </Text>
    </View>
  );
}
