import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { FakeData } from '../../../dev/fake-server/data';
import {
  buildAccount,
  buildAlbum,
  buildContact,
  buildPhoto,
  buildPhotos,
  getOwnerFields,
} from '../../../dev/fake-server/records';
import { defineRoute } from '../../../dev/fake-server/route';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp } from '../../../dev/test-support/renderApp';
import type { Account } from '../../../src/types/api';

const FIELD_NOTES = buildAccount();
const STUDIO = buildAccount({ displayName: 'Studio' });
const DROPBOX = buildAccount({ displayName: 'Archive', service: 'dropbox' });

function renderLibrary(account: Account, data: Partial<FakeData> = {}) {
  return renderApp({
    route: { name: 'Library', params: { accountId: account.id } },
    data: { accounts: [account], photos: buildPhotos(3, getOwnerFields(account)), ...data },
  });
}

test.each([
  [FIELD_NOTES, ['Photos', 'Albums', 'Favourites', 'Contacts', 'Groups']],
  [DROPBOX, ['Photos', 'Albums']],
  [buildAccount({ service: 'instagram' }), []],
])('the tabs follow the capabilities of $service', async (account, expectedLabels) => {
  await renderLibrary(account);
  await screen.findByRole('button', { name: 'Photo 1' });

  expect(
    screen
      .queryAllByRole('tab')
      .map((tab) => tab.props['aria-label'] ?? tab.props.accessibilityLabel),
  ).toEqual(expectedLabels);
});

test('a service without search or month jumps offers neither', async () => {
  await renderLibrary(DROPBOX);
  await screen.findByRole('button', { name: 'Photo 1' });

  expect(screen.queryByRole('button', { name: /^(Search photos|Jump to a month)/ })).toBeNull();
});

test('switching accounts replaces the photos', async () => {
  const photos = [
    buildPhoto(1, getOwnerFields(FIELD_NOTES)),
    buildPhoto(2, getOwnerFields(STUDIO)),
  ];
  await renderLibrary(FIELD_NOTES, { accounts: [FIELD_NOTES, STUDIO], photos });
  await screen.findByRole('button', { name: 'Photo 1' });

  await userEvent.press(screen.getByRole('button', { name: 'Switch account, Field Notes' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Studio, Flickr' }));

  expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull();
  expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
});

test('choosing a month requests the photos added before its end', async () => {
  const { server } = await renderLibrary(FIELD_NOTES);

  await userEvent.press(await screen.findByRole('button', { name: 'Jump to a month' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'January 2026' }));

  await waitFor(() =>
    expect(server.listRequests('get', '/photos').at(-1)?.query).toMatchObject({
      page: '1',
      added_before: new Date(2026, 1).toISOString(),
    }),
  );
});

test('a month after the newest photo cannot be chosen', async () => {
  await renderLibrary(FIELD_NOTES);

  await pressButton('Jump to a month');

  expect(await screen.findByRole('radio', { name: 'May 2026' })).toBeEnabled();
  expect(screen.getByRole('radio', { name: 'June 2026' })).toBeDisabled();
});

test('an account that was empty when linked offers the months since then', async () => {
  await renderLibrary(buildAccount({ firstAddedAt: null, addedAt: '2026-03-15T12:00:00Z' }));

  await pressButton('Jump to a month');

  expect(await screen.findByRole('radio', { name: 'March 2026' })).toBeEnabled();
});

test('an account without groups leads to the group search', async () => {
  await renderLibrary(FIELD_NOTES);
  await pressButton('Groups', 'tab');

  await pressButton('Find groups');

  expect(await screen.findByLabelText('Search Flickr groups')).toBeOnTheScreen();
});

test('the album filter finds the last of 700 albums', async () => {
  const albums = Array.from({ length: 700 }, (_, index) =>
    buildAlbum(index + 1, getOwnerFields(FIELD_NOTES)),
  );
  await renderLibrary(FIELD_NOTES, { albums });
  await userEvent.press(screen.getByRole('tab', { name: 'Albums' }));

  await fireEvent.changeText(await screen.findByLabelText('Filter albums by name'), '700');

  expect(await screen.findByText('Album 700')).toBeOnTheScreen();
});

test('the Contacts tab shows the people and their photos', async () => {
  await renderLibrary(FIELD_NOTES, { contacts: [buildContact()], photos: buildPhotos(1) });

  await userEvent.press(screen.getByRole('tab', { name: 'Contacts' }));

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Night Walks' })).toBeOnTheScreen();
});

test('a storage account shows how far its first sync has come', async () => {
  const page = { items: buildPhotos(3), nextPageToken: null, totalCount: 1200, isSyncing: true };
  await renderApp({
    route: { name: 'Library', params: { accountId: DROPBOX.id } },
    data: { accounts: [DROPBOX] },
    prepare: ({ server }) => server.addRoutes(defineRoute('get', '/photos', () => page)),
  });

  expect(await screen.findByText('Looking for photos… 1,200 photos so far')).toBeOnTheScreen();
});

test('an empty account offers to upload', async () => {
  await renderLibrary(FIELD_NOTES, { photos: [] });

  expect(await screen.findByRole('button', { name: 'Upload photos' })).toBeOnTheScreen();
});
