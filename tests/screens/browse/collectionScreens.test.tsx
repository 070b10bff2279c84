import { fireEvent, screen } from '@testing-library/react-native';

import { buildAlbum, buildGroup, buildPerson, buildPhoto } from '../../../dev/fake-server/records';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp } from '../../../dev/test-support/renderApp';

const album = buildAlbum(1, { count: 1 });
const group = buildGroup(1, { name: 'Landscape Photography' });
const data = {
  albums: [album],
  groups: [group],
  photosByCollectionId: { [album.id]: [buildPhoto(21)], [group.id]: [buildPhoto(31)] },
};
const personRoute = {
  name: 'Person',
  params: { accountId: null, personId: buildPerson().id },
} as const;

async function searchGroups(text: string) {
  const field = screen.getByLabelText('Search Flickr groups');
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'submitEditing');
}

test('a found group opens its pool', async () => {
  await renderApp({ route: { name: 'GroupSearch' }, data });
  await searchGroups('landscape');

  await fireEvent.press(await screen.findByRole('button', { name: /^Landscape Photography/ }));

  expect(await screen.findByRole('button', { name: 'Photo 31' })).toBeOnTheScreen();
});

test('a group search without matches says so', async () => {
  await renderApp({ route: { name: 'GroupSearch' }, data });

  await searchGroups('submarines');

  expect(await screen.findByText('No groups found')).toBeOnTheScreen();
});

test('a person’s page shows their photos under month headings', async () => {
  await renderApp({ route: personRoute, data });

  expect(await screen.findByRole('heading', { name: 'Night Walks' })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'May 2026' })).toBeOnTheScreen();
});

test('a person’s album opens its photos', async () => {
  await renderApp({ route: personRoute, data });
  await screen.findByRole('heading', { name: 'May 2026' });
  await fireEvent.press(screen.getByRole('tab', { name: 'Albums' }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Album 1, 1 photo' }));

  expect(await screen.findByRole('button', { name: 'Photo 21' })).toBeOnTheScreen();
});

test('a deleted album says that it is no longer available', async () => {
  await renderApp({ route: { name: 'Album', params: { accountId: null, albumId: album.id } } });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('an album offers no action until its first page has loaded', async () => {
  await renderApp({
    route: { name: 'Album', params: { accountId: null, albumId: album.id } },
    data,
    prepare: ({ server }) => server.addFault({ kind: 'stall', path: '/albums/{id}/photos' }),
  });

  await screen.findByRole('heading', { name: album.title });

  expect(screen.queryByRole('button', { name: 'Save album for offline' })).not.toBeOnTheScreen();
});

describe.each([
  { route: personRoute, path: '/people/{id}', expectedText: 'Ohio' },
  {
    route: { name: 'Group', params: { accountId: null, groupId: group.id } },
    path: '/groups/{id}',
    expectedText: /^120 members/,
  },
  {
    route: { name: 'Album', params: { accountId: null, albumId: album.id } },
    path: '/albums/{id}',
    expectedText: 'Add to stack',
  },
] as const)('when only $path fails', ({ route, path, expectedText }) => {
  test('Try again loads the details above the photos', async () => {
    const { server } = await renderApp({
      route,
      data: { ...data, people: [buildPerson({ location: 'Ohio' })] },
      prepare: (environment) => environment.server.addFault({ kind: 'html', status: 500, path }),
    });
    await screen.findByText(/didn’t load\.$/);
    server.clearFaults();

    await pressButton('Try again');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
