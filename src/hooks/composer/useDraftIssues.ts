import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/ServicesContext';
import {
  getDraftIssue,
  type DraftIssue,
  type DraftPhoto,
} from '../../services/composer/draftPhoto';
import { getUploadKey } from '../../services/uploads/uploadHistory';
import { isJobPending } from '../../services/uploads/uploadJob';
import { useQueueState } from '../uploads/useQueueState';
import type { UploadTarget } from './useUploadTargets';

export type GetIssue = (photo: DraftPhoto) => DraftIssue | null;

/** Jobs of `batchId` are the draft's own photos, so they do not count as duplicates. */
export function useDraftIssues({ account, capability }: UploadTarget, batchId: string): GetIssue {
  const uploadKeys = useStore(useServices().uploadQueue.historyStore, (state) => state.uploadKeys);
  const queuedFingerprints = useQueueState(
    useShallow(({ jobs }) =>
      jobs
        .filter(
          (job) => job.accountId === account.id && job.batchId !== batchId && isJobPending(job),
        )
        .map((job) => job.fingerprint),
    ),
  );
  const queuedFingerprintSet = new Set(queuedFingerprints);
  const isKnownFingerprint = (fingerprint: string) =>
    uploadKeys.has(getUploadKey(account.id, fingerprint)) || queuedFingerprintSet.has(fingerprint);
  return (photo) => getDraftIssue(photo, capability, isKnownFingerprint);
}
