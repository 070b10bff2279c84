import { useQueueAnnouncements } from '../../hooks/uploads/useQueueAnnouncements';
import { useQueueState } from '../../hooks/uploads/useQueueState';
import { useUploadQueueEffects } from '../../hooks/uploads/useUploadQueueEffects';
import { isQueueRunning } from '../../services/uploads/queueState';
import { KeepAwake } from './KeepAwake';

/** Connects the queue to the app's life cycle. A locked phone suspends the app and its queue. */
export function UploadQueueEffects() {
  useUploadQueueEffects();
  useQueueAnnouncements();
  return useQueueState(isQueueRunning) ? <KeepAwake /> : null;
}
