import { act, screen } from '@testing-library/react-native';

import { buildPhoto, buildPhotos } from '../../../dev/fake-server/records';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp } from '../../../dev/test-support/renderApp';
import { formatLinkList } from '../../../src/services/sharing/shareUrls';
import type { Photo } from '../../../src/types/api';

async function renderStack(photos: Photo[]) {
  const app = await renderApp({ route: { name: 'Tabs', params: { screen: 'StackTab' } } });
  await act(async () => {
    for (const photo of photos) await app.services.stack.addItem(photo);
  });
  const { items } = app.services.stack.store.getState();
  return { device: app.device, expectedText: formatLinkList(items) };
}

test('opens the composer at once when every item is public', async () => {
  const { device, expectedText } = await renderStack(buildPhotos(3));

  await pressButton('Email all');

  const [url = ''] = device.links.openUrl.mock.lastCall ?? [];
  expect(new URL(url).searchParams.get('body')).toBe(expectedText.replaceAll('\n', '\r\n'));
});

test('says how many items are not public before it opens the composer', async () => {
  const { device } = await renderStack([buildPhoto(1), buildPhoto(2, { privacy: 'private' })]);

  await pressButton('Email all');
  await screen.findByText(/^1 item is not public/);
  expect(device.links.openUrl).not.toHaveBeenCalled();

  await pressButton('Write email');
  expect(device.links.openUrl).toHaveBeenCalledTimes(1);
});

test('lists an item without a web page by its title, never by an image URL', async () => {
  const photo = buildPhoto(1, { link: null, largeUrl: 'https://images.test/1.jpg?token=secret' });
  const { device } = await renderStack([photo]);

  await pressButton('Email all');
  await pressButton('Write email');

  const [url = ''] = device.links.openUrl.mock.lastCall ?? [];
  expect(new URL(url).searchParams.get('body')).toBe('Photo 1');
});

test('offers the share sheet when there is no mail app', async () => {
  const { device, expectedText } = await renderStack(buildPhotos(2));
  device.links.openUrl.mockRejectedValue(new Error('No handler.'));

  await pressButton('Email all');
  await pressButton('Share the list');

  expect(device.sharing.shareText).toHaveBeenCalledWith(expectedText, 'Photos from my stack');
});

test('shares a list that is too long for a mailto URL in full', async () => {
  const { device, expectedText } = await renderStack(buildPhotos(5, { title: '東'.repeat(255) }));

  await pressButton('Email all');
  await pressButton('Share the list');

  expect(device.links.openUrl).not.toHaveBeenCalled();
  expect(device.sharing.shareText).toHaveBeenCalledWith(expectedText, 'Photos from my stack');
});
