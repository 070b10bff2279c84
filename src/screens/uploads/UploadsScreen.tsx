import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { ExpiredAccountBanner } from '../../components/accounts/ExpiredAccountBanner';
import { Banner } from '../../components/ui/Banner';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { JobList } from '../../components/uploads/JobList';
import { QueueSummaryCard } from '../../components/uploads/QueueSummaryCard';
import {
  InterruptedStagingNotice,
  RecoveredFilesNotice,
} from '../../components/uploads/UnqueuedPhotoNotices';
import { WifiOnlySwitch } from '../../components/uploads/WifiOnlySwitch';
import { useAccounts } from '../../hooks/accounts/useAccounts';
import { useQueueActions } from '../../hooks/uploads/useQueueActions';
import { useQueueState } from '../../hooks/uploads/useQueueState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isJobPending } from '../../services/uploads/uploadJob';
import { formatCount } from '../../utils/formatNumber';

export function UploadsScreen() {
  const navigation = useAppNavigation();
  const jobs = useQueueState((state) => state.jobs);
  const hasStorageError = useQueueState((state) => state.hasStorageError);
  const { cancelAll } = useQueueActions();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const pendingJobs = jobs.filter(isJobPending);
  const receivingAccounts = useAccounts().filter(({ id }) =>
    pendingJobs.some((job) => job.accountId === id),
  );

  const header = (
    <View className="gap-2">
      {hasStorageError && (
        <Banner
          tone="danger"
          message="The queue couldn’t be saved. Free up some space, and keep Lightstack open until it finishes."
        />
      )}
      {receivingAccounts.map(({ id, displayName }) => (
        <ExpiredAccountBanner
          key={id}
          accountId={id}
          message={`Uploads to ${displayName} are paused.`}
        />
      ))}
      <InterruptedStagingNotice />
      <RecoveredFilesNotice />
      <QueueSummaryCard onCancelAll={() => setIsConfirmingCancel(true)} />
      <WifiOnlySwitch />
    </View>
  );

  return (
    <Screen isNarrow>
      <ScreenHeader title="Uploads" onBack={navigation.goBack} />
      {jobs.length > 0 ? (
        <JobList jobs={jobs} header={header} />
      ) : (
        <ScrollView contentContainerClassName="grow">
          <View className="px-4">{header}</View>
          <EmptyState
            icon="cloud-upload-outline"
            title="No uploads"
            message="Photos you upload appear here, and keep going while you browse."
            action={{ label: 'Upload photos', onPress: () => navigation.navigate('Composer') }}
          />
        </ScrollView>
      )}
      <ConfirmSheet
        isOpen={isConfirmingCancel}
        title="Cancel all uploads?"
        message={`${formatCount(pendingJobs.length, 'photo')} won’t be uploaded. Your originals stay where they are.`}
        confirmLabel="Cancel uploads"
        cancelLabel="Keep uploading"
        onConfirm={() => {
          setIsConfirmingCancel(false);
          void cancelAll();
        }}
        onClose={() => setIsConfirmingCancel(false)}
      />
    </Screen>
  );
}
