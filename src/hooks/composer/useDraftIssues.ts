import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import {
  getDraftIssue,
  type DraftIssue,
  type DraftPhoto,
} from '../../services/composer/draftPhoto';
import { getUploadKey } from '../../services/uploads/uploadHistory';
import { isJobPending } from '../../services/uploads/uploadJob';
import type { UploadTarget } from './useUploadTargets';

export type GetIssue = (photo: DraftPhoto) => DraftIssue | null;

export function useDraftIssues({ account, capability }: UploadTarget): GetIssue {
  const { store, historyStore } = useServices().uploadQueue;
  // A snapshot: the draft's own photos join the queue during a long copy, and are no duplicates.
  const knownKeys = useMemo(() => {
    const pendingJobs = store.getState().jobs.filter(isJobPending);
    const pendingKeys = pendingJobs.map((job) => getUploadKey(job.accountId, job.fingerprint));
    return new Set([...historyStore.getState().uploadKeys, ...pendingKeys]);
  }, [store, historyStore]);

  const isKnownFingerprint = (fingerprint: string) =>
    knownKeys.has(getUploadKey(account.id, fingerprint));
  return (photo) => getDraftIssue(photo, capability, isKnownFingerprint);
}
