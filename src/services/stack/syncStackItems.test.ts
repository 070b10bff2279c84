import { buildPhoto } from '../../../dev/fake-server/records';
import { createTestEnvironment, loadServices } from '../../../dev/test-support/testServices';
import { queryKeys } from '../api/queryKeys';
import { syncStackItems } from './syncStackItems';

test('a marked photo takes the title and privacy of its newly loaded details', async () => {
  const { queryClient, stack } = await loadServices((await createTestEnvironment()).device);
  const changes = { title: 'Renamed', privacy: 'private' } as const;
  await stack.addItem(buildPhoto(1));
  syncStackItems(queryClient, stack);

  queryClient.setQueryData(queryKeys.photoDetails(null, buildPhoto(1).id), buildPhoto(1, changes));

  expect(stack.store.getState().items).toMatchObject([changes]);
});
