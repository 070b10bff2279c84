import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { describeQueueStatus } from '../../services/uploads/describeUploads';
import { summarizeQueue } from '../../services/uploads/queueSummary';

/** Tells a screen reader when the queue changes its status or finishes. A toast reports its start. */
export function useQueueAnnouncements(): void {
  const { store, progressStore } = useServices().uploadQueue;

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const previousSummary = summarizeQueue(previousState, progressStore.getState());
        const summary = summarizeQueue(state, progressStore.getState());
        if (!previousSummary || previousSummary.status === summary?.status) return;
        AccessibilityInfo.announceForAccessibility(
          summary ? describeQueueStatus(summary) : 'No uploads left',
        );
      }),
    [store, progressStore],
  );
}
