import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useQueueActions } from '../../hooks/uploads/useQueueActions';
import { useQueueState } from '../../hooks/uploads/useQueueState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCount } from '../../utils/formatNumber';
import { Chip } from '../ui/Chip';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Reports the photos that were left uncopied when the app was terminated during staging. */
export function InterruptedStagingNotice() {
  const navigation = useAppNavigation();
  const unstagedCount = useQueueState((state) => state.unstagedCount);
  const { clearInterruptedBatches } = useQueueActions();
  if (unstagedCount === 0) return null;

  return (
    <NoticeCard
      title={`${formatCount(unstagedCount, 'photo wasn’t', 'photos weren’t')} added`}
      message="Lightstack closed while it was copying. Choose the same photos again, and skip those marked “Sent before”."
    >
      <Chip label="Choose photos" isSelected onPress={() => navigation.navigate('Composer')} />
      <Chip label="Dismiss" onPress={clearInterruptedBatches} />
    </NoticeCard>
  );
}

/** Reports the staged copies whose job record is unreadable. */
export function RecoveredFilesNotice() {
  const navigation = useAppNavigation();
  const files = useQueueState((state) => state.recoveredFiles);
  const { deleteRecoveredFiles } = useQueueActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteCopies(): void {
    setIsConfirming(false);
    void deleteRecoveredFiles(files.map(({ uri }) => uri));
  }

  return (
    <>
      {files.length > 0 && (
        <NoticeCard
          title={`${formatCount(files.length, 'photo')} may not have uploaded`}
          message="Part of the queue couldn’t be read. The photos are safe: choose Recovered when you upload."
        >
          <Chip label="Upload again" isSelected onPress={() => navigation.navigate('Composer')} />
          <Chip label="Delete" onPress={() => setIsConfirming(true)} />
        </NoticeCard>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete the recovered photos?"
        message="Only Lightstack’s copies are deleted. Your originals stay where they are."
        confirmLabel="Delete copies"
        onConfirm={deleteCopies}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

type NoticeCardProps = { title: string; message: string; children: ReactNode };

function NoticeCard({ title, message, children }: NoticeCardProps) {
  return (
    <View className="gap-1 rounded-2xl border border-border px-4 pb-2 pt-3.5">
      <View className="flex-row items-center gap-2">
        <Icon name="alert-circle" color="danger" />
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="secondary">{message}</Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
