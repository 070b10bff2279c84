import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { findDraftIssues, type IssuesByPhoto } from '../../services/composer/draftIssues';
import type { DraftPhoto } from '../../services/composer/draftPhoto';
import { getUploadKey } from '../../services/uploads/uploadHistory';
import { isJobPending } from '../../services/uploads/uploadJob';
import type { UploadTarget } from './useUploadTargets';

/** It does not subscribe to the queue, which the draft's own photos join during a long copy. */
export function useDraftIssues(
  photos: DraftPhoto[],
  { account, capability }: UploadTarget,
): IssuesByPhoto {
  const { store, historyStore } = useServices().uploadQueue;
  return useMemo(() => {
    const { uploadKeys } = historyStore.getState();
    const pendingJobs = store.getState().jobs.filter(isJobPending);
    const pendingKeys = new Set(
      pendingJobs.map((job) => getUploadKey(job.accountId, job.fingerprint)),
    );
    return findDraftIssues(photos, capability, (fingerprint) => {
      const key = getUploadKey(account.id, fingerprint);
      return uploadKeys.has(key) || pendingKeys.has(key);
    });
  }, [photos, account.id, capability, store, historyStore]);
}
