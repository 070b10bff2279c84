import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ViewStyle } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildPhoto, buildPhotos } from '../../../dev/fake-server/records';
import { pressButton } from '../../../dev/test-support/pressButton';
import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from '../../../dev/test-support/renderApp';
import {
  adjustPager,
  dragPager,
  finishImageLoad,
  getPager,
  renderViewer,
} from '../../../dev/test-support/viewer';

const EXPLORE = { kind: 'explore', accountId: null } as const;

// TypeScript resolves this function to Reanimated's web stub, which has no signature.
const readAnimatedStyle = getAnimatedStyle as unknown as (element: unknown) => ViewStyle;

function listLargeImageUrls(): string[] {
  return screen.getAllByTestId(/^viewer-image-/).map((image) => image.props.source[0].uri);
}

async function expectScale(index: number, scale: number): Promise<void> {
  const getPage = () => screen.getByTestId(`viewer-page-${index}`);
  await waitFor(() => expect(readAnimatedStyle(getPage()).transform).toContainEqual({ scale }));
}

async function pinchPager(scale: number): Promise<void> {
  const centre = { focalX: PHONE_WINDOW.width / 2, focalY: PHONE_WINDOW.height / 2 };
  const events = [1, scale, scale].map((value) => ({ ...centre, scale: value }));
  await act(async () => fireGestureHandler(getByGestureTestId('viewer-pinch'), events));
}

test('opens on the chosen photo and preloads one neighbour on each side', async () => {
  await renderViewer({ photoId: 'flickr:photo-3' });

  expect(screen.getByText('3 of 6')).toBeOnTheScreen();
  expect(listLargeImageUrls()).toEqual([2, 3, 4].map((index) => buildPhoto(index).largeUrl));
});

test('a swipe to the left shows the next photo', async () => {
  await renderViewer();
  await dragPager(-250, 0);
  expect(await screen.findByText('2 of 6')).toBeOnTheScreen();
});

test('a swipe to the right on the first photo stays there', async () => {
  await renderViewer();
  await dragPager(250, 0);
  expect(getPager()).toHaveAccessibleName('Photo 1');
});

test('a pinch zooms to at most 4x', async () => {
  await renderViewer();
  await pinchPager(9);
  await expectScale(0, 4);
});

test('changing page resets the zoom', async () => {
  await renderViewer();
  await pinchPager(2);
  await expectScale(0, 2);

  await adjustPager('increment');

  await expectScale(0, 1);
  await expectScale(1, 1);
});

test('a drag down on a zoomed photo does not close the viewer', async () => {
  await renderViewer();
  await pinchPager(3);
  await dragPager(0, 200);
  expect(getPager()).toBeOnTheScreen();
});

test('a drag down closes the viewer and reports the photo to its grid', async () => {
  const { services } = await renderViewer();
  const onViewed = jest.fn();
  services.viewedPhotoChannel.subscribe(EXPLORE, onViewed);
  await adjustPager('increment');

  await dragPager(0, 200);

  await waitFor(() => expect(screen.queryByRole('slider')).not.toBeOnTheScreen());
  expect(onViewed).toHaveBeenCalledWith('flickr:photo-2');
});

test('a tap hides the controls', async () => {
  await renderViewer();
  await act(async () => fireGestureHandler(getByGestureTestId('viewer-tap')));
  expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
});

test('a screen reader steps to the previous photo', async () => {
  await renderViewer({ photoId: 'flickr:photo-3' });
  await adjustPager('decrement');
  expect(getPager()).toHaveAccessibilityValue({ text: '2 of 6' });
});

test('continues onto the next page of the list', async () => {
  await renderViewer({ data: { photos: buildPhotos(60) }, photoId: 'flickr:photo-50' });
  await screen.findByTestId('viewer-image-50');
  await adjustPager('increment');
  expect(getPager()).toHaveAccessibleName('Photo 51');
});

test('offers a retry when the large image fails', async () => {
  await renderViewer();
  await finishImageLoad(0, 'error');
  expect(screen.getByText('The full-size photo didn’t load.')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByTestId('viewer-image-0')).toBeOnTheScreen();
  expect(screen.queryByText('The full-size photo didn’t load.')).not.toBeOnTheScreen();
});

test('offers a retry when the list fails', async () => {
  const { server } = await renderApp({
    route: { name: 'Viewer', params: { source: EXPLORE, photoId: 'flickr:photo-2' } },
    prepare: ({ server }) => server.addFault({ kind: 'html', status: 500, path: '/photos' }),
  });
  await screen.findByRole('button', { name: 'Try again' });
  server.clearFaults();

  await pressButton('Try again');

  expect(await screen.findByRole('slider', { name: 'Photo 2' })).toBeOnTheScreen();
});

test('a tablet docks the info panel and jumps by the filmstrip', async () => {
  await renderViewer({ window: TABLET_WINDOW });
  await userEvent.press(screen.getByRole('tab', { name: 'Photo 4' }));
  expect(screen.getByRole('heading', { name: 'Photo 4' })).toBeOnTheScreen();
});
