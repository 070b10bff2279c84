import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../src/services/api/paging';
import { buildPhotos } from '../fake-server/records';
import { renderUploadApp } from './uploads/renderUploadApp';

export type TileRenders = { renderedCount: number; mountedCount: number };

const PHOTO_COUNT = 3 * PAGE_SIZE;
/** The first page ends within the prefetch distance, so the second loads without scrolling. */
const PREFETCHED_PAGE_TOKEN = '2';

export async function renderPhotoGrid() {
  const photos = buildPhotos(PHOTO_COUNT);
  const app = await renderUploadApp({ route: { name: 'Explore' }, data: { photos } });
  await screen.findAllByTestId('photo-tile');
  await waitFor(() => {
    const pageTokens = app.server.listRequests('get', '/photos').map(({ query }) => query.page);
    expect(pageTokens).toContain(PREFETCHED_PAGE_TOKEN);
    expect(app.services.queryClient.isFetching()).toBe(0);
  });
  return app;
}

/** React gives a host element a new props object whenever it renders that element again. */
function listTileProps(): object[][] {
  return screen
    .getAllByTestId('photo-tile')
    .map((tile) => [tile, ...tile.queryAll(() => true)].map(({ props }) => props));
}

/** Counts the tiles in which `action` renders at least one element. */
export async function countTileRenders(action: () => Promise<unknown>): Promise<TileRenders> {
  const previousProps = new Set(listTileProps().flat());
  await action();
  const tiles = listTileProps();
  const renderedTiles = tiles.filter((tile) => tile.some((props) => !previousProps.has(props)));
  return { renderedCount: renderedTiles.length, mountedCount: tiles.length };
}

export async function countLongPressRenders(): Promise<TileRenders> {
  await renderPhotoGrid();
  return countTileRenders(async () => {
    await fireEvent(screen.getByRole('button', { name: 'Photo 2' }), 'longPress');
    await screen.findByText('Added to stack');
  });
}

export async function countUploadProgressRenders(): Promise<TileRenders> {
  const { enqueuePhotos, device } = await renderPhotoGrid();
  await enqueuePhotos({});
  const [request] = device.fileTransfer.uploadRequests;
  if (!request) throw new Error('The queue started no transfer.');
  return countTileRenders(() => act(() => request.onProgress(0.4)));
}
