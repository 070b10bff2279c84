import type { StackItem } from '../../services/stack/stackItem';
import { useAppNavigation } from '../useAppNavigation';
import { useGetStackItemAccess } from './useStackItems';

/** Returns a function that opens an item with the account that marked it. */
export function useOpenStackItem(): (item: StackItem) => void {
  const navigation = useAppNavigation();
  const getAccess = useGetStackItemAccess();
  return (item) => {
    if (item.kind === 'photo') {
      navigation.push('Viewer', { source: { kind: 'stack' }, photoId: item.id });
    } else {
      navigation.push('Album', { accountId: getAccess(item).accountId, albumId: item.id });
    }
  };
}
