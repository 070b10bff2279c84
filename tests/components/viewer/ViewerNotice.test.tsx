import { act, screen } from '@testing-library/react-native';

import { buildAccount, buildPhoto, buildPhotos } from '../../../dev/fake-server/records';
import { pressButton } from '../../../dev/test-support/pressButton';
import type { RenderedApp } from '../../../dev/test-support/renderApp';
import { adjustPager, finishImageLoad, renderViewer } from '../../../dev/test-support/viewer';

const account = buildAccount();

async function stackPrivatePhoto(): Promise<RenderedApp> {
  const photos = [buildPhoto(1, { privacy: 'private' })];
  const app = await renderViewer({ data: { accounts: [account], photos } });
  await pressButton('Add to stack');
  await screen.findByText('Added to stack');
  return app;
}

async function openStackPhoto(app: RenderedApp): Promise<void> {
  const params = { source: { kind: 'stack' }, photoId: 'flickr:photo-1' } as const;
  await app.relaunch({ route: { name: 'Viewer', params } });
}

test('a stack photo that was deleted remotely says so', async () => {
  const app = await stackPrivatePhoto();
  app.server.data.photos = [];
  await openStackPhoto(app);
  expect(await screen.findByText('This photo was deleted or made private.')).toBeOnTheScreen();
});

test('a listed photo whose image fails because it was deleted says so', async () => {
  const { server } = await renderViewer();
  server.data.photos = [];
  await finishImageLoad(0, 'error');
  expect(await screen.findByText('This photo was deleted or made private.')).toBeOnTheScreen();
});

test('a stack photo whose account has expired asks to sign in again', async () => {
  const app = await stackPrivatePhoto();
  app.server.expireAccount(account.id);
  await openStackPhoto(app);
  expect(await screen.findByText('Your sign-in to Field Notes has expired.')).toBeOnTheScreen();
});

test('a stack photo whose account was removed asks to sign in', async () => {
  const app = await stackPrivatePhoto();
  await act(() => app.services.accountService.removeAccount(account.id));
  await openStackPhoto(app);
  expect(await screen.findByText('Sign in to Flickr to open this photo.')).toBeOnTheScreen();
});

test('the last loaded photo offers a retry when the next page has failed', async () => {
  const photos = buildPhotos(60);
  const { server } = await renderViewer({ data: { photos }, photoId: 'flickr:photo-40' });
  server.addFault({ kind: 'html', status: 500, path: '/photos', count: 1 });
  for (let step = 0; step < 10; step += 1) await adjustPager('increment');
  await screen.findByText('The next photos didn’t load.');

  await pressButton('Try again');

  expect(await screen.findByTestId('viewer-image-50')).toBeOnTheScreen();
});
