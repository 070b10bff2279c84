import { QueryClient } from '@tanstack/react-query';

import { createFakeKeyValueStore } from '../../../dev/fake-device/keyValueStore';
import { buildPhoto } from '../../../dev/fake-server/records';
import { queryKeys } from '../../../src/services/api/queryKeys';
import { createStackStore } from '../../../src/services/stack/stackStore';
import { syncStackItems } from '../../../src/services/stack/syncStackItems';

test('a marked photo takes the title and privacy of its newly loaded details', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const stack = createStackStore({
    keyValueStore: createFakeKeyValueStore(),
    getAccounts: () => [],
  });
  const changes = { title: 'Renamed', privacy: 'private' } as const;
  await stack.addItem(buildPhoto(1));
  syncStackItems(queryClient, stack);

  queryClient.setQueryData(queryKeys.photoDetails(null, buildPhoto(1).id), buildPhoto(1, changes));

  expect(stack.store.getState().items).toMatchObject([changes]);
});
