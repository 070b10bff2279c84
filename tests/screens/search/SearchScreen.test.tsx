import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_POSITION } from '../../../dev/fake-device/location';
import type { FakeServer } from '../../../dev/fake-server/createFakeServer';
import { buildAccount, buildContact, buildPhoto } from '../../../dev/fake-server/records';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp } from '../../../dev/test-support/renderApp';

const route = { name: 'Tabs', params: { screen: 'SearchTab' } } as const;

async function submitKeyword(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Search Flickr'), text);
  await fireEvent(screen.getByLabelText('Search Flickr'), 'submitEditing');
}

function expectLastSearch(server: FakeServer, expectedQuery: Record<string, string>) {
  return waitFor(() =>
    expect(server.listRequests('get', '/search').at(-1)?.query).toMatchObject(expectedQuery),
  );
}

test('a keyword shows the matching photos', async () => {
  await renderApp({ route, data: { photos: [buildPhoto(1, { title: 'Old bridge' })] } });

  await submitKeyword(' bridge ');

  expect(await screen.findByRole('button', { name: 'Old bridge' })).toBeOnTheScreen();
});

test('a pasted hashtag is searched as a word', async () => {
  const { server } = await renderApp({ route });

  await submitKeyword('#bridge\u200b');

  await expectLastSearch(server, { q: 'bridge' });
});

test('an expired account is offered a new sign-in', async () => {
  await renderApp({ route, data: { accounts: [buildAccount({ status: 'expired' })] } });

  expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});

test('a search continues as a guest’s when the account expires', async () => {
  const account = buildAccount();
  const { server } = await renderApp({ route, data: { accounts: [account] } });
  await pressButton('Me', 'radio');
  await expectLastSearch(server, { owner: 'me' });
  server.expireAccount(account.id);

  await submitKeyword('bridge');

  await expectLastSearch(server, { q: 'bridge', owner: 'anyone' });
});

test.each(['Me', 'My contacts'])('"%s" is disabled for a guest', async (name) => {
  await renderApp({ route });

  expect(await screen.findByRole('radio', { name })).toBeDisabled();
});

test('combines the keyword with one chosen contact', async () => {
  const contact = buildContact();
  const { server } = await renderApp({
    route,
    data: { accounts: [buildAccount()], contacts: [contact] },
  });
  await submitKeyword('bridge');

  await fireEvent.press(screen.getByRole('radio', { name: 'One contact' }));
  await fireEvent.press(await screen.findByRole('radio', { name: contact.name }));

  await expectLastSearch(server, { q: 'bridge', owner: contact.id });
});

test('searches around a dropped pin with the chosen radius', async () => {
  const { server } = await renderApp({ route });
  await pressButton('Location');

  await fireEvent(await screen.findByTestId('map'), 'pinChange', { lat: 51.48, lon: 0 });
  await fireEvent(screen.getByLabelText('Radius in kilometres'), 'valueChange', 32);
  await pressButton('Search here');

  await expectLastSearch(server, { lat: '51.48', lon: '0', radius: '32' });
});

test('"Near me" moves the pin to the device’s position', async () => {
  await renderApp({ route });
  await pressButton('Location');

  await pressButton('Near me');

  await waitFor(() => expect(screen.getByTestId('map').props.pin).toEqual(FAKE_POSITION));
});

test('denied location permission disables "Near me" and offers the settings', async () => {
  await renderApp({
    route,
    prepare: ({ device }) => device.location.getPermission.mockResolvedValue('denied'),
  });

  await pressButton('Location');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Near me' })).toBeDisabled();
});

describe('on a device without a map', () => {
  async function typePosition(latitude: string, longitude: string) {
    const app = await renderApp({ route, prepare: ({ device }) => (device.map.MapView = null) });
    await pressButton('Location');
    await fireEvent.changeText(await screen.findByLabelText('Latitude'), latitude);
    await fireEvent.changeText(screen.getByLabelText('Longitude'), longitude);
    return app;
  }

  test('searches around typed coordinates', async () => {
    const { server } = await typePosition('39,093', '-84.51');

    await pressButton('Search here');

    await expectLastSearch(server, { lat: '39.093', lon: '-84.51' });
  });

  test('refuses a latitude out of range', async () => {
    await typePosition('91', '0');

    expect(screen.getByText('Enter a number from −90 to 90.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search here' })).toBeDisabled();
  });
});

test('a search is offered again after a restart', async () => {
  const { relaunch } = await renderApp({ route });
  await submitKeyword('harbour');

  await relaunch({ route });

  expect(await screen.findByRole('button', { name: 'harbour' })).toBeOnTheScreen();
});
