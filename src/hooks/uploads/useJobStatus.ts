import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { systemClock } from '../../services/uploads/clock';
import { describeJob } from '../../services/uploads/describeUploads';
import { getBlockReason } from '../../services/uploads/queueState';
import type { UploadJob } from '../../services/uploads/uploadJob';
import { useAccount } from '../accounts/useAccount';
import { useServiceInfo } from '../accounts/useServiceInfo';
import { useQueueState } from './useQueueState';

const COUNTDOWN_INTERVAL_MS = 1000;

function useMonotonicTime(isTicking: boolean): number {
  const [now, setNow] = useState(systemClock.getMonotonicTime);
  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(() => setNow(systemClock.getMonotonicTime()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTicking]);
  return now;
}

/** The caller must remount when `job.retryAt` changes, so that the countdown starts from now. */
export function useJobStatus(job: UploadJob): { text: string; sentFraction: number } {
  const { progressStore } = useServices().uploadQueue;
  const sentFraction = useStore(progressStore, (state) => state.fractionsByJobId[job.id] ?? 0);
  const blockReason = useQueueState((state) => getBlockReason(state, job.accountId));
  const account = useAccount(job.accountId);
  const serviceName = useServiceInfo(account?.service)?.name ?? 'The service';
  const now = useMonotonicTime(job.retryAt !== null);

  const accountName = account?.displayName ?? '';
  const text = describeJob(job, { accountName, serviceName, blockReason, sentFraction, now });
  return { text, sentFraction: job.state === 'processing' ? 1 : sentFraction };
}
