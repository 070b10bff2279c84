import type { StackItem } from '../../services/stack/stackItem';
import { formatCount } from '../../utils/formatNumber';
import { joinSummary } from '../../utils/summaries';
import { useServiceInfo } from '../accounts/useServiceInfo';
import { useGetStackItemAccess } from './useStackItems';

/** Describes where an item comes from: "Night Walks · Flickr", "86 photos · Flickr". */
export function useStackItemSource(item: StackItem): string {
  const { needsSignIn } = useGetStackItemAccess()(item);
  const serviceName = useServiceInfo(item.service)?.name;
  if (needsSignIn) return joinSummary(['Sign in to open', serviceName]);
  const photoCount = item.kind === 'album' ? item.count : null;
  const origin = photoCount === null ? item.ownerName : formatCount(photoCount, 'photo');
  return joinSummary([origin, serviceName]);
}
