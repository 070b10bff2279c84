import type { QueryClient } from '@tanstack/react-query';

import { isItemDetailsKey } from '../api/queryKeys';
import type { StackTarget } from './stackItem';
import type { StackStore } from './stackStore';

/** Updates a marked item whenever the app loads or edits it. It makes no request of its own. */
export function syncStackItems(queryClient: QueryClient, stack: StackStore): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || !isItemDetailsKey(event.query.queryKey)) return;
    // After a failed write the item keeps its previous title and privacy until the next load.
    stack.updateItem(event.query.state.data as StackTarget).catch(() => undefined);
  });
}
