import { act, screen } from '@testing-library/react-native';

import type { ConnectionState } from '../../../src/device/network';
import type { Album } from '../../../src/types/api';
import { OFFLINE } from '../../fake-device/network';
import type { RenderedApp, TestRoute } from '../renderApp';
import { saveAlbum } from './offlineHarness';

export const OFFLINE_BANNER = 'You’re offline. Showing saved photos.';

export function getAlbumRoute({ accountId, id }: Album): TestRoute {
  return { name: 'Album', params: { accountId, albumId: id } };
}

export function setConnection({ device }: RenderedApp, state: ConnectionState): Promise<void> {
  return act(() => device.network.setState(state));
}

export async function relaunchOffline(app: RenderedApp, route?: TestRoute): Promise<RenderedApp> {
  await setConnection(app, OFFLINE);
  return app.relaunch({ route });
}

export function saveAlbumInApp({ services }: RenderedApp, album: Album | null): Promise<void> {
  return act(() => saveAlbum(services, album));
}

export function listTileLabels(): string[] {
  return screen.queryAllByTestId('photo-tile').map((tile) => tile.props.accessibilityLabel);
}

/** Lists the URI of every image inside the elements with `testId`. */
export function listImageUris(testId: string | RegExp = 'photo-tile'): string[] {
  const images = screen
    .getAllByTestId(testId)
    .flatMap((element) => element.queryAll(({ props }) => Array.isArray(props.source)));
  return images.flatMap(({ props }) => props.source.map(({ uri }: { uri: string }) => uri));
}
