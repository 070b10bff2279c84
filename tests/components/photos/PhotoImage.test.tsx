import { fireEvent, screen } from '@testing-library/react-native';

import { buildPhoto } from '../../../dev/fake-server/records';
import { renderApp } from '../../../dev/test-support/renderApp';

function findFirstImage(testId: string) {
  const [image] = screen.getByTestId(testId).queryAll(({ props }) => 'source' in props);
  if (!image) throw new Error(`${testId} holds no image.`);
  return image;
}

test('the viewer starts with the rendition that the photo’s tile has loaded', async () => {
  // Alone in its row, a panorama's tile is lower than the grid's target height.
  const renditions = [800, 2048].map((width) => ({
    url: `https://images.test/panorama-${width}.jpg`,
    width,
    height: width / 4,
  }));
  const photos = [buildPhoto(1, { width: 8000, height: 2000, renditions })];
  await renderApp({ route: { name: 'Explore' }, data: { photos } });
  const tile = await screen.findByTestId('photo-tile');
  const tileImage = findFirstImage('photo-tile');
  const tileSource = tileImage.props.source;
  await fireEvent(tileImage, 'load', { nativeEvent: {} });

  await fireEvent.press(tile);

  await screen.findByTestId('viewer-page-0');
  expect(findFirstImage('viewer-page-0').props.source).toEqual(tileSource);
});
