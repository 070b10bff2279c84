import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildAlbum, buildGroup, getOwnerFields } from '../../../dev/fake-server/records';
import {
  changeField,
  OWNER,
  renderEditScreen,
  saveChanges,
} from '../../../dev/test-support/editScreen';
import { pressButton } from '../../../dev/test-support/pressButton';

describe('tags', () => {
  test('adding a tag keeps the spelling of the others', async () => {
    const { listEdits } = await renderEditScreen({ tags: ['New York', 'São Paulo', '東京'] });

    await changeField('Tags', 'night');
    await saveChanges();

    expect(listEdits()).toEqual([{ tags: ['New York', 'São Paulo', '東京', 'night'] }]);
  });

  test('a comma turns the text into a chip', async () => {
    await renderEditScreen();

    await changeField('Tags', 'Ohio River,');

    expect(screen.getByRole('button', { name: 'Remove tag Ohio River' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('');
  });

  test('each pasted line becomes a tag', async () => {
    const { listEdits } = await renderEditScreen({ tags: [] });

    await userEvent.paste(screen.getByLabelText('Tags'), 'New York\r\nSão Paulo\n東京');
    await saveChanges();

    expect(listEdits()).toEqual([{ tags: ['New York', 'São Paulo', '東京'] }]);
  });

  test('a tag that is too long is named in the error', async () => {
    await renderEditScreen();

    await changeField('Tags', `${'a'.repeat(65)},`);

    expect(await screen.findByRole('alert')).toHaveTextContent(/^“a+…” is too long/);
  });
});

describe('albums', () => {
  const albums = Array.from({ length: 700 }, (_, index) =>
    buildAlbum(index + 1, getOwnerFields(OWNER)),
  );

  test.each([1, 500, 501, 700])('album %i of 700 can be found and chosen', async (index) => {
    const { listEdits } = await renderEditScreen({}, { albums });
    await pressButton('Albums, None');

    await changeField('Find or create an album', `Album ${index}`);
    await userEvent.press(
      await screen.findByRole('checkbox', { name: `Album ${index}, 0 photos` }),
    );
    await pressButton('Done');
    await saveChanges();

    expect(listEdits()).toEqual([{ addAlbumIds: [`flickr:album-${index}`] }]);
  });

  test('no new album is offered while the existing ones load', async () => {
    const { server } = await renderEditScreen({}, { albums });
    server.addFault({ kind: 'stall', path: '/albums' });
    await pressButton('Albums, None');

    await changeField('Find or create an album', 'Album 700');

    expect(screen.queryByRole('button', { name: /^Create/ })).toBeNull();
  });

  test('the name of an existing album is not offered as a new one', async () => {
    await renderEditScreen({}, { albums });
    await pressButton('Albums, None');

    await changeField('Find or create an album', 'album 700');
    await screen.findByRole('checkbox', { name: /^Album 700/ });

    expect(screen.queryByRole('button', { name: /^Create/ })).toBeNull();
  });
});

describe('groups', () => {
  const groups = [buildGroup(1), buildGroup(2, { canPost: false })];

  test('a group that allows no posting is disabled', async () => {
    await renderEditScreen({}, { groups });

    await pressButton('Groups, None');

    expect(
      await screen.findByRole('checkbox', { name: 'Group 2, Not accepting photos' }),
    ).toBeDisabled();
  });

  test.each([
    ['private', 1],
    ['public', 0],
  ] as const)('adding a %s photo to a group shows %i warnings', async (privacy, expectedCount) => {
    await renderEditScreen({ privacy }, { groups });
    await pressButton('Groups, None');

    await userEvent.press(await screen.findByRole('checkbox', { name: /^Group 1/ }));
    await pressButton('Done');

    expect(screen.queryAllByText(/^Group members will see this photo/)).toHaveLength(expectedCount);
  });
});

describe('location', () => {
  test('a moved pin is sent', async () => {
    const { listEdits } = await renderEditScreen({ lat: 39.093, lon: -84.51 });
    await pressButton(/^Location, 39/);

    await fireEvent(await screen.findByTestId('map'), 'pinChange', { lat: 51.48, lon: 0 });
    await pressButton('Use this location');
    await saveChanges();

    expect(listEdits()).toEqual([{ location: { lat: 51.48, lon: 0 } }]);
  });

  test('a removed pin is sent as null', async () => {
    const { listEdits } = await renderEditScreen({ lat: 39.093, lon: -84.51 });
    await pressButton(/^Location, 39/);

    await pressButton('Remove location');
    await saveChanges();

    expect(listEdits()).toEqual([{ location: null }]);
  });
});
