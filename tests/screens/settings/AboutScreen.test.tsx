import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/test-support/renderApp';

test('Settings leads to Flickr’s required notice', async () => {
  await renderApp({ route: { name: 'Tabs', params: { screen: 'SettingsTab' } } });

  await fireEvent.press(await screen.findByRole('button', { name: /^About/ }));

  expect(
    screen.getByText(
      'This product uses the Flickr API but is not endorsed or certified by SmugMug, Inc.',
    ),
  ).toBeOnTheScreen();
});
