import type { QueueSummary } from '../../services/uploads/queueSummary';
import type { IconName } from '../ui/Icon';

export const QUEUE_STATUS_ICONS: Record<QueueSummary['status'], IconName> = {
  uploading: 'cloud-upload',
  processing: 'cloud-upload',
  failed: 'alert-circle',
  offline: 'cloud-offline',
  unreachable: 'cloud-offline',
  account_expired: 'alert-circle',
  paused: 'pause-circle',
  wifi_only: 'wifi',
  rate_limited: 'time',
};
