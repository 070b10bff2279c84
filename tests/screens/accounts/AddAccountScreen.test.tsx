import { screen, userEvent } from '@testing-library/react-native';

import { buildService } from '../../../dev/fake-server/records';
import { renderApp } from '../../../dev/test-support/renderApp';

const route = { name: 'AddAccount' } as const;

async function chooseFlickr(): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name: /^Flickr, / }));
}

test.each([
  ['Photo sharing', 'Flickr, Browse, search, upload and edit'],
  ['Cloud storage', 'Dropbox, Browse and upload'],
  ['Social networks', 'Instagram, Browse your own photos'],
])('the section %s lists "%s"', async (sectionTitle, name) => {
  await renderApp({ route });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: sectionTitle })).toBeOnTheScreen();
});

test('a service’s restriction is shown before the sign-in', async () => {
  const services = [buildService({ restriction: 'Needs a professional account.' })];
  await renderApp({ route, data: { services } });

  expect(await screen.findByText(/Needs a professional account\./)).toBeOnTheScreen();
});

test('a successful sign-in returns to Home with the account', async () => {
  const { device } = await renderApp({ route });
  device.signInBrowser.openSignIn.mockResolvedValue('lightstack://link?authorizationCode=Studio');

  await chooseFlickr();

  expect(await screen.findByRole('button', { name: 'Studio, Flickr' })).toBeOnTheScreen();
});

test('a failed sign-in shows a toast and stays on the list', async () => {
  const { server } = await renderApp({ route });
  server.addFault({ kind: 'unreachable', path: '/accounts/link/start' });

  await chooseFlickr();

  expect(await screen.findByText(/can’t reach its server/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Add account' })).toBeOnTheScreen();
});

test('a second press during a sign-in starts no other', async () => {
  const { device, server } = await renderApp({ route });
  device.signInBrowser.openSignIn.mockReturnValue(new Promise(() => undefined));

  await chooseFlickr();
  await chooseFlickr();

  expect(server.listRequests('post', '/accounts/link/start')).toHaveLength(1);
});

test('the list loads on a retry after an error', async () => {
  const { server } = await renderApp({
    route,
    prepare: (environment) =>
      environment.server.addFault({ kind: 'html', status: 502, path: '/services' }),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.clearFaults();

  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: /^Flickr, / })).toBeOnTheScreen();
});
