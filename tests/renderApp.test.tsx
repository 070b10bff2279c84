import { screen, userEvent } from '@testing-library/react-native';

import { buildAccount } from '../dev/fake-server/records';
import { renderApp } from '../dev/test-support/renderApp';

test('navigates from Home to the photos of the fake server', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('button', { name: /^Explore, / }));

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('links the given accounts on the device', async () => {
  await renderApp({ data: { accounts: [buildAccount()] } });

  expect(await screen.findByRole('button', { name: 'Field Notes, Flickr' })).toBeOnTheScreen();
});
