import { View } from 'react-native';

import { useStagingProgress } from '../../hooks/composer/useComposerDraft';
import type { ComposerDraft } from '../../services/composer/composerDraft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatNumber } from '../../utils/formatNumber';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { KeepAwake } from '../uploads/KeepAwake';

type StagingProgressViewProps = { draft: ComposerDraft; hasRemovableSource: boolean };

export function StagingProgressView({ draft, hasRemovableSource }: StagingProgressViewProps) {
  const progress = useStagingProgress(draft);
  useAnnouncement('Copying photos');
  if (!progress) return null;
  const { queuedCount, totalCount } = progress;
  const currentNumber = Math.min(queuedCount + 1, totalCount);
  return (
    <View className="min-h-[50px] flex-row items-center gap-3">
      <KeepAwake />
      <View className="flex-1 gap-1.5">
        <Text variant="strong">{`Copying ${formatNumber(currentNumber)} of ${formatNumber(totalCount)}`}</Text>
        <ProgressBar progress={queuedCount / totalCount} label="Copying photos" />
        {hasRemovableSource && (
          <Text variant="secondary">Keep the card or drive connected until this finishes.</Text>
        )}
      </View>
      <IconButton icon="stop" label="Stop copying" onPress={draft.stopStaging} />
    </View>
  );
}
