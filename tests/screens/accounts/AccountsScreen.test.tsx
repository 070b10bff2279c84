import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/fake-server/records';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp, type RenderedApp } from '../../../dev/test-support/renderApp';
import { renderUploadApp } from '../../../dev/test-support/uploads/renderUploadApp';
import { queryKeys } from '../../../src/services/api/queryKeys';

const FIELD_NOTES = buildAccount();
const STUDIO = buildAccount({ displayName: 'Studio' });
const EXPIRED_STUDIO = buildAccount({ displayName: 'Studio', status: 'expired' });

test('only the expired account offers to sign in again', async () => {
  await renderApp({
    route: { name: 'Accounts' },
    data: { accounts: [FIELD_NOTES, EXPIRED_STUDIO] },
  });

  expect(screen.getByRole('button', { name: 'Field Notes, Flickr, Signed in' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Studio, Flickr, Expired' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Sign in again' })).toHaveLength(1);
});

test('signing in again repairs the account', async () => {
  const { device } = await renderApp({
    route: { name: 'Accounts' },
    data: { accounts: [EXPIRED_STUDIO] },
  });
  device.signInBrowser.openSignIn.mockResolvedValue('lightstack://link?authorizationCode=Studio');

  await pressButton('Sign in again');

  expect(
    await screen.findByRole('button', { name: 'Studio, Flickr, Signed in' }),
  ).toBeOnTheScreen();
});

test('the confirmation says how many photos are not uploaded yet', async () => {
  const { enqueuePhotos } = await renderUploadApp({ route: { name: 'Accounts' } });
  await enqueuePhotos({}, {}, {});

  await pressButton('Sign out of Field Notes, Flickr');

  expect(await screen.findByText(/^3 photos are not uploaded yet/)).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the account', async () => {
  const { services } = await renderApp({
    route: { name: 'Accounts' },
    data: { accounts: [STUDIO] },
  });

  await pressButton('Sign out of Studio, Flickr');
  await pressButton('Cancel');

  expect(services.accountStore.store.getState().accounts).toEqual([STUDIO]);
});

test('an expired account can be signed out, on the server too', async () => {
  const { server } = await renderApp({
    route: { name: 'Accounts' },
    data: { accounts: [EXPIRED_STUDIO] },
  });

  await pressButton('Sign out of Studio, Flickr');
  await pressButton('Sign out');

  expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
  await waitFor(() => expect(server.data.accounts).toEqual([]));
});

test('signing out deletes the account’s cached data', async () => {
  const { services, device } = await renderApp({
    route: { name: 'Accounts' },
    data: { accounts: [STUDIO] },
  });
  const clearImageCache = jest.spyOn(device.imageCache, 'clear');
  const queryKey = queryKeys.account(STUDIO.id);
  await services.recentSearches.addSearch(STUDIO.id, 'client proof');
  expect(services.queryClient.getQueriesData({ queryKey })).not.toEqual([]);

  await pressButton('Sign out of Studio, Flickr');
  await pressButton('Sign out');
  await screen.findByText('Signed out of Studio');

  expect(services.queryClient.getQueriesData({ queryKey })).toEqual([]);
  expect(clearImageCache).toHaveBeenCalled();
  expect([...device.keyValueStore.values.values()].join()).not.toContain('client proof');
});

test('opening an account makes it the active one', async () => {
  const { services } = await renderApp({
    route: { name: 'Accounts' },
    data: { accounts: [FIELD_NOTES, STUDIO] },
  });

  await pressButton('Studio, Flickr, Signed in');

  expect(services.accountStore.store.getState().activeAccountId).toBe(STUDIO.id);
});

describe('when the server issues a new id for an expired account', () => {
  const purgedStudio = { ...EXPIRED_STUDIO, id: 'purged-account' };
  const options = {
    route: { name: 'Accounts' },
    data: { accounts: [purgedStudio] },
  } satisfies Parameters<typeof renderApp>[0];

  async function signInAgain({ device }: RenderedApp): Promise<void> {
    device.signInBrowser.openSignIn.mockResolvedValue('lightstack://link?authorizationCode=Studio');
    await pressButton('Sign in again');
    await screen.findByText('Signed in to Studio again');
  }

  test('the new account replaces it', async () => {
    const app = await renderApp(options);

    await signInAgain(app);

    await waitFor(() => expect(screen.getAllByTestId('account-row')).toHaveLength(1));
    expect(screen.getByRole('button', { name: 'Studio, Flickr, Signed in' })).toBeOnTheScreen();
  });

  test('the new account finishes its pending uploads', async () => {
    const app = await renderUploadApp(options);
    await app.enqueuePhotos({ accountId: purgedStudio.id });
    app.acceptUploads();

    await signInAgain(app);

    await waitFor(() =>
      expect(app.listJobs()).toMatchObject([{ accountId: STUDIO.id, state: 'done' }]),
    );
    expect(screen.getAllByTestId('account-row')).toHaveLength(1);
  });
});
