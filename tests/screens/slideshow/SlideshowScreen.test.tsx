import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image, type ImageRef } from 'expo-image';
import { useKeepAwake } from 'expo-keep-awake';

import { OFFLINE, WIFI } from '../../../dev/fake-device/network';
import { buildPhoto, buildPhotos } from '../../../dev/fake-server/records';
import { relaunchOffline, setConnection } from '../../../dev/test-support/offline/screenHelpers';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp } from '../../../dev/test-support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const source = { kind: 'explore', accountId: null } as const;
const loadImage = jest.spyOn(Image, 'loadAsync');

/** Jest has no image decoder, so each source stands in for its own decoded image. */
async function resolveToSource(imageSource: unknown): Promise<ImageRef> {
  return imageSource as ImageRef;
}

beforeEach(() => loadImage.mockImplementation(resolveToSource));

function renderSlideshow(photos = buildPhotos(3), photoId?: string) {
  return renderApp({ route: { name: 'Slideshow', params: { source, photoId } }, data: { photos } });
}

/** Pauses, so that only the test changes the photo. */
async function renderPausedSlideshow(photos = buildPhotos(3), photoId?: string) {
  const app = await renderSlideshow(photos, photoId);
  await pressButton('Pause');
  return app;
}

test('starts at the chosen photo', async () => {
  await renderPausedSlideshow(buildPhotos(3), 'flickr:photo-2');
  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

test('keeps the screen awake', async () => {
  await renderPausedSlideshow();
  expect(useKeepAwake).toHaveBeenCalledWith('slideshow', expect.anything());
});

test('loops from the last photo to the first', async () => {
  await renderPausedSlideshow(buildPhotos(3), 'flickr:photo-3');
  await pressButton('Next photo');
  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('continues onto the next page of the list', async () => {
  await renderPausedSlideshow(buildPhotos(60), 'flickr:photo-50');
  await pressButton('Next photo');
  expect(await screen.findByText('51 of 60')).toBeOnTheScreen();
});

test('selects an interval', async () => {
  await renderPausedSlideshow();
  await userEvent.press(screen.getByRole('radio', { name: '10 seconds' }));
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('10 seconds');
});

test('a display that connects receives the current photo, and the device shows the next', async () => {
  const { device } = await renderPausedSlideshow(buildPhotos(3), 'flickr:photo-2');

  await act(() => device.externalDisplay.setConnected(true));

  expect(device.externalDisplay.showImage.mock.calls).toEqual([[{ uri: buildPhoto(2).largeUrl }]]);
  expect(screen.getByText('Up next')).toBeOnTheScreen();
  expect(screen.getByText('Photo 3')).toBeOnTheScreen();
});

test('the device takes over when the display refuses the photo', async () => {
  const { device } = await renderPausedSlideshow();
  device.externalDisplay.showImage.mockRejectedValue(new Error('The display was removed.'));

  await act(async () => device.externalDisplay.setConnected(true));

  await waitFor(() => expect(screen.queryByText('Up next')).not.toBeOnTheScreen());
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('ending the slideshow releases the display', async () => {
  const { device } = await renderPausedSlideshow();
  await pressButton('End slideshow');
  expect(device.externalDisplay.hasSession()).toBe(false);
});

test('says so when no photo loads', async () => {
  loadImage.mockRejectedValue(new Error('Unreachable.'));
  await renderSlideshow();
  expect(await screen.findByText(/The photos aren’t loading/)).toBeOnTheScreen();
});

test('continues by itself when the connection returns', async () => {
  loadImage.mockRejectedValue(new Error('Unreachable.'));
  const app = await renderSlideshow();
  await screen.findByText(/The photos aren’t loading/);
  await setConnection(app, OFFLINE);
  loadImage.mockImplementation(resolveToSource);

  await setConnection(app, WIFI);

  expect(await screen.findByText(/^\d of 3$/)).toBeOnTheScreen();
});

test('offline, plays the thumbnail of a stack photo that has no saved copy', async () => {
  const app = await renderApp();
  const { stack, stackThumbnails } = app.services;
  await act(() => stack.addItem(buildPhoto(1)));
  await act(() => stackThumbnails.saveThumbnail(buildPhoto(1).id));

  await relaunchOffline(app, { name: 'Slideshow', params: { source: { kind: 'stack' } } });

  await screen.findByText('1 of 1');
  expect(loadImage).toHaveBeenLastCalledWith({ uri: expect.stringMatching(/^file:/) });
});

test('says so when the list is empty', async () => {
  await renderSlideshow([]);
  expect(await screen.findByText('No photos to show')).toBeOnTheScreen();
});
