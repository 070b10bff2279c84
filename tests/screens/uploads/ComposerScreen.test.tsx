import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { FakeData } from '../../../dev/fake-server/data';
import { buildAccount, buildAlbum, getOwnerFields } from '../../../dev/fake-server/records';
import { pressButton } from '../../../dev/test-support/pressButton';
import { createExifJpeg } from '../../../dev/test-support/uploads/exifSegment';
import { FIELD_NOTES, renderUploadApp } from '../../../dev/test-support/uploads/renderUploadApp';

const GEOTAGGED_JPEG = createExifJpeg({
  dateTimeOriginal: '2023:11:30 16:09:00',
  location: { lat: 39.093, lon: -84.51 },
});
const PLAIN_JPEG = createExifJpeg({});
const ARCHIVE = buildAccount({ displayName: 'Archive', service: 'dropbox' });
const WEBP = Buffer.from('RIFF\0\0\0\0WEBP');

async function renderComposer(files: Record<string, Uint8Array>, data?: Partial<FakeData>) {
  const app = await renderUploadApp({ route: { name: 'Composer' }, data });
  Object.entries(files).forEach(([name, bytes]) =>
    app.device.photoSources.addFile(name, new Uint8Array(bytes)),
  );
  await pressButton(/^Files,/);
  await screen.findByText(/originals? ·/);
  return app;
}

async function submitAsPrivate(): Promise<void> {
  await pressButton(/^Who can see this/);
  await pressButton('Only me', 'radio');
  await pressButton(/^Upload \d+ photos?$/);
}

describe('submitting', () => {
  test('queues the batch, closes and says that the card can be removed', async () => {
    const { listJobs } = await renderComposer({ 'a.jpg': GEOTAGGED_JPEG, 'b.jpg': PLAIN_JPEG });
    await fireEvent.changeText(screen.getByLabelText('Title'), 'Test');

    await submitAsPrivate();

    expect(await screen.findByText(/You can remove the card or drive now/)).toBeOnTheScreen();
    expect(listJobs()).toMatchObject(Array(2).fill({ title: 'Test', privacy: 'private' }));
    await waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());
  });

  test('requires a privacy choice the first time', async () => {
    const { listJobs } = await renderComposer({ 'a.jpg': PLAIN_JPEG });

    await pressButton('Upload 1 photo');

    expect(await screen.findAllByText('Choose who can see these photos.')).not.toHaveLength(0);
    expect(listJobs()).toEqual([]);
  });

  test('remembers the privacy and flags the repeated file the next time', async () => {
    const { device } = await renderComposer({ 'a.jpg': PLAIN_JPEG });
    await submitAsPrivate();
    await pressButton('Upload', 'tab');
    device.photoSources.nextResult = { status: 'picked', files: [] };
    device.photoSources.addFile('copy.jpg', new Uint8Array(PLAIN_JPEG));

    await pressButton(/^Files,/);

    expect(
      await screen.findByText('1 photo was already sent to Field Notes from this device.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Who can see this, Only me' })).toBeOnTheScreen();
  });

  test('shows the copy progress and keeps the rest when the user stops it', async () => {
    const { device, listJobs } = await renderComposer({
      'a.jpg': PLAIN_JPEG,
      'b.jpg': GEOTAGGED_JPEG,
    });
    const { importFile } = device.fileSystem;
    const copyGate = Promise.withResolvers<void>();
    device.fileSystem.importFile = (uri, path) =>
      copyGate.promise.then(() => importFile(uri, path));
    await submitAsPrivate();
    expect(await screen.findByText('Copying 1 of 2')).toBeOnTheScreen();

    await pressButton('Stop copying');
    copyGate.resolve();

    expect(await screen.findByRole('button', { name: 'Upload 1 photo' })).toBeOnTheScreen();
    expect(listJobs()).toMatchObject([{ fileName: 'a.jpg' }]);
  });

  test('keeps the form when the device lacks the space', async () => {
    const { device } = await renderComposer({ 'a.jpg': PLAIN_JPEG });
    device.fileSystem.freeByteCount = 0;

    await submitAsPrivate();

    expect(await screen.findByText(/needs 100 MB more free space/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upload 1 photo' })).toBeOnTheScreen();
  });

  test('keeps the form when the free space cannot be read', async () => {
    const { device } = await renderComposer({ 'a.jpg': PLAIN_JPEG });
    device.fileSystem.getFreeByteCount = () => Promise.reject(new Error('statfs failed.'));

    await submitAsPrivate();

    expect(await screen.findByText('The photos couldn’t be copied. Try again.')).toBeOnTheScreen();
  });

  test('is disabled until the files are read', async () => {
    const { device } = await renderUploadApp({ route: { name: 'Composer' } });
    device.photoSources.addFile('a.jpg', new Uint8Array(GEOTAGGED_JPEG));
    device.fileSystem.readBytes = () => new Promise(() => undefined);

    await pressButton(/^Files,/);

    expect(await screen.findByRole('button', { name: 'Upload 1 photo' })).toBeDisabled();
  });

  test('asks before it discards a selection', async () => {
    await renderComposer({ 'a.jpg': PLAIN_JPEG });

    await pressButton('Close');

    expect(await screen.findByText('Discard this upload?')).toBeOnTheScreen();
  });
});

describe('files', () => {
  test('shows the date and position that a file carries', async () => {
    await renderComposer({ 'a.jpg': GEOTAGGED_JPEG });

    await pressButton('Details of a.jpg');

    expect(await screen.findByText('30 November 2023, 16:09')).toBeOnTheScreen();
    expect(screen.getByText('39.0930° N, 84.5100° W')).toBeOnTheScreen();
  });

  test('offers a pin for a file without a location', async () => {
    await renderComposer({ 'a.jpg': PLAIN_JPEG });

    expect(
      screen.getByText('No location was found in this photo. Tap Location to drop a pin.'),
    ).toBeOnTheScreen();
  });

  test('skips a format that the service refuses', async () => {
    await renderComposer({ 'a.jpg': PLAIN_JPEG, 'b.webp': WEBP });
    expect(
      screen.getByText('1 photo can’t be uploaded. Flickr doesn’t take WebP files.'),
    ).toBeOnTheScreen();

    await pressButton('Skip it');

    expect(screen.getByRole('button', { name: 'Upload 1 photo' })).toBeOnTheScreen();
  });

  test('gives one photo its own title', async () => {
    const { listJobs } = await renderComposer({ 'a.jpg': PLAIN_JPEG, 'b.jpg': GEOTAGGED_JPEG });
    await fireEvent.changeText(screen.getByLabelText('Title'), 'River');
    await pressButton('Details of b.jpg');
    await fireEvent.changeText(
      within(await screen.findByLabelText('b.jpg')).getByLabelText('Title'),
      'Otter',
    );
    await pressButton('Done');

    await submitAsPrivate();

    await waitFor(() => expect(listJobs()).toMatchObject([{ title: 'River' }, { title: 'Otter' }]));
  });

  test('keeps the title of one photo without a press on Done', async () => {
    await renderComposer({ 'a.jpg': PLAIN_JPEG });
    await pressButton('Details of a.jpg');

    await fireEvent.changeText(
      within(await screen.findByLabelText('a.jpg')).getByLabelText('Title'),
      'Otter',
    );

    expect(
      await screen.findByRole('button', {
        name: 'Details of a.jpg, Edited',
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });
});

describe('accounts', () => {
  test('offers to add an account when none takes uploads', async () => {
    await renderUploadApp({
      route: { name: 'Composer' },
      data: { accounts: [buildAccount({ service: 'instagram' })] },
    });

    expect(await screen.findByText('Add an account to upload')).toBeOnTheScreen();
  });

  test('tells a free account about its limit on non-public photos', async () => {
    await renderComposer(
      { 'a.jpg': PLAIN_JPEG },
      { accounts: [buildAccount({ nonPublicPhotoLimit: 50 })] },
    );

    expect(
      screen.getByText('A free Flickr account can hold 50 photos that aren’t public.'),
    ).toBeOnTheScreen();
  });

  test('hides the fields that the chosen service cannot hold', async () => {
    await renderComposer({ 'a.jpg': PLAIN_JPEG }, { accounts: [FIELD_NOTES, ARCHIVE] });

    await pressButton('Upload to, Field Notes');
    await pressButton(/^Archive/, 'radio');

    expect(await screen.findByRole('button', { name: 'Folder, Default' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });
});

describe('destination', () => {
  const directory = buildAlbum(1, { ...getOwnerFields(ARCHIVE), title: 'Holidays' });

  async function openDestinationSheet(albums = [directory]) {
    const app = await renderComposer({ 'a.jpg': PLAIN_JPEG }, { accounts: [ARCHIVE], albums });
    await pressButton('Folder, Default');
    return app;
  }

  test('can be an existing folder', async () => {
    const { listJobs } = await openDestinationSheet();

    await pressButton(/^Holidays/, 'radio');
    await pressButton('Upload 1 photo');

    await waitFor(() =>
      expect(listJobs()).toMatchObject([{ destinationId: directory.id, newAlbumTitles: [] }]),
    );
  });

  test('can be a new folder in an empty account', async () => {
    const { listJobs } = await openDestinationSheet([]);

    await fireEvent.changeText(await screen.findByLabelText('Find or create a folder'), 'Lisbon');
    await pressButton('Create “Lisbon”');
    await pressButton('Upload 1 photo');

    await waitFor(() =>
      expect(listJobs()).toMatchObject([{ destinationId: null, newAlbumTitles: ['Lisbon'] }]),
    );
  });

  test('shows a warning if it is public', async () => {
    await openDestinationSheet([{ ...directory, privacy: 'public' }]);

    await pressButton(/^Holidays/, 'radio');

    expect(await screen.findByText(/^This folder is public/)).toBeOnTheScreen();
  });
});
