import { screen } from '@testing-library/react-native';

import { buildPhotoDetails } from '../../../dev/fake-server/records';
import { defineRoute } from '../../../dev/fake-server/route';
import {
  changeField,
  OWNER,
  renderEditScreen,
  saveChanges,
} from '../../../dev/test-support/editScreen';
import { pressButton } from '../../../dev/test-support/pressButton';

test('the form is prefilled past the server’s cache', async () => {
  const { server } = await renderEditScreen({ caption: 'At dusk', privacy: 'family' });

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('At dusk');
  expect(screen.getByRole('button', { name: 'Who can see this, Family' })).toBeOnTheScreen();
  expect(server.listRequests('get', '/photos/{id}')).toMatchObject([
    { query: { refresh: 'true' } },
  ]);
});

test('an unchanged form cannot be saved', async () => {
  await renderEditScreen();

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('editing the title sends nothing else', async () => {
  const { listEdits } = await renderEditScreen({ caption: 'Order prints here', tags: ['bridge'] });

  await changeField('Title', 'Heron');
  await saveChanges();

  expect(listEdits()).toEqual([{ title: 'Heron' }]);
});

test('a long tag that was set elsewhere does not block a new title', async () => {
  const { listEdits } = await renderEditScreen({ tags: ['a'.repeat(80)] });

  await changeField('Title', 'Heron');
  await saveChanges();

  expect(listEdits()).toEqual([{ title: 'Heron' }]);
});

test('a title that is too long shows its error and is not sent', async () => {
  const { listEdits } = await renderEditScreen();

  await changeField('Title', 'a'.repeat(256));
  await pressButton('Save changes');

  expect(await screen.findByText('The title can have up to 255 characters.')).toBeOnTheScreen();
  expect(listEdits()).toEqual([]);
});

test('a loaded list shows the new title after the save', async () => {
  await renderEditScreen();

  await changeField('Title', 'Heron');
  await saveChanges();
  await pressButton('Field Notes, Flickr');

  expect(await screen.findByRole('button', { name: 'Heron' })).toBeOnTheScreen();
});

test('a failed save says why and keeps the input', async () => {
  const { server } = await renderEditScreen();
  server.addFault({ kind: 'unreachable', method: 'patch' });

  await changeField('Title', 'Heron');
  await pressButton('Save changes');

  expect(await screen.findByText(/can’t reach its server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Heron');
});

test('after a partial failure, saving again sends only the part that failed', async () => {
  const { server, photo, listEdits } = await renderEditScreen();
  server.addRoutes(
    defineRoute('patch', '/photos/{id}', () => ({
      photo: buildPhotoDetails({
        ...photo,
        title: 'Heron',
        albums: [{ id: 'new', title: 'Birds' }],
      }),
      failures: [{ field: 'tags', message: 'Flickr refused these tags.' }],
      notices: [],
    })),
  );
  await changeField('Title', 'Heron');
  await changeField('Tags', 'wader,');
  await pressButton('Albums, None');
  await changeField('Find or create an album', 'Birds');
  await pressButton('Create “Birds”');
  await pressButton('Done');
  await pressButton('Save changes');
  await screen.findByText('Flickr refused these tags.');

  await pressButton('Save changes');
  await screen.findByText(/^Couldn’t save: tags\./);

  expect(listEdits()).toEqual([
    { title: 'Heron', tags: ['wader'], newAlbumTitles: ['Birds'] },
    { tags: ['wader'] },
  ]);
});

test('the input survives an expiry and a new sign-in', async () => {
  const { server, device, photo } = await renderEditScreen();
  device.signInBrowser.openSignIn.mockResolvedValue(
    'lightstack://link?authorizationCode=Field+Notes',
  );
  await changeField('Title', 'Heron');
  server.expireAccount(OWNER.id);
  await pressButton('Save changes');

  await pressButton('Sign in again');
  await screen.findByText('Signed in to Field Notes again');
  await saveChanges();

  expect(photo.title).toBe('Heron');
});

describe('closing', () => {
  test('without changes leaves at once', async () => {
    await renderEditScreen();

    await pressButton('Close');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('with changes can be taken back', async () => {
    await renderEditScreen();
    await changeField('Title', 'Heron');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Heron');
  });

  test('with changes leaves without saving once the user agrees', async () => {
    const { listEdits } = await renderEditScreen();
    await changeField('Title', 'Heron');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(listEdits()).toEqual([]);
  });
});
