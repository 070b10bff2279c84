import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPhotos } from '../../../dev/fake-server/records';
import {
  countLongPressRenders,
  countTileRenders,
  countUploadProgressRenders,
  renderPhotoGrid,
} from '../../../dev/test-support/tileRenders';

const getGrid = () => screen.getByTestId('photo-grid');

test('a long-press renders one tile', async () => {
  expect((await countLongPressRenders()).renderedCount).toBe(1);
});

test('an upload progress event renders no tile', async () => {
  expect((await countUploadProgressRenders()).renderedCount).toBe(0);
});

test('a new page renders no tile that is far from the end', async () => {
  await renderPhotoGrid();
  expect(screen.getByLabelText('Loading more')).toBeOnTheScreen();

  const { renderedCount } = await countTileRenders(async () => {
    await fireEvent(getGrid(), 'endReached');
    await waitFor(() => expect(screen.queryByLabelText('Loading more')).not.toBeOnTheScreen());
  });

  expect(renderedCount).toBe(0);
});

test('loads the next page when the end is reached during a refetch', async () => {
  const { services } = await renderPhotoGrid();

  await act(async () => {
    const refetch = services.queryClient.refetchQueries();
    getGrid().props.onEndReached();
    await refetch;
  });

  await waitFor(() => expect(screen.queryByLabelText('Loading more')).not.toBeOnTheScreen());
});

test('ignores the late layout event of a row that a refresh has removed', async () => {
  const { server } = await renderPhotoGrid();
  const cell = getGrid().queryAll(({ props }) => props.index === 3)[0];
  const deliverLayout = cell?.props.onLayout;
  server.data.photos = buildPhotos(1, { title: 'Otter' });
  await act(() => getGrid().props.refreshControl.props.onRefresh());
  await screen.findByRole('button', { name: 'Otter' });

  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 130 } } };

  expect(() => deliverLayout(event)).not.toThrow();
});
