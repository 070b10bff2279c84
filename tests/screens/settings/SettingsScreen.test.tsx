import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/fake-server/records';
import { renderApp } from '../../../dev/test-support/renderApp';

const route = { name: 'Tabs', params: { screen: 'SettingsTab' } } as const;

test.each([
  [[], 'Browsing as a guest'],
  [[buildAccount()], 'Flickr · Signed in'],
  [[buildAccount({ status: 'revoked' })], 'Flickr · Sign-in expired'],
])('summarises the active account (%#)', async (accounts, expectedText) => {
  await renderApp({ route, data: { accounts } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
