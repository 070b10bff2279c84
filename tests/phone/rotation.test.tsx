import { screen } from '@testing-library/react-native';

import { changeField, renderEditScreen } from '../../dev/test-support/editScreen';
import { PHONE_WINDOW, renderApp, resizeWindow } from '../../dev/test-support/renderApp';

const LANDSCAPE_WINDOW = { width: PHONE_WINDOW.height, height: PHONE_WINDOW.width };

test('a rotation keeps the input of a form', async () => {
  await renderEditScreen();
  await changeField('Title', 'Heron');

  await resizeWindow(LANDSCAPE_WINDOW);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Heron');
});

test('a tab keeps its state when a rotation moves the tab bar', async () => {
  await renderApp({ route: { name: 'Tabs', params: { screen: 'SearchTab' } } });
  await changeField('Search Flickr', 'bridge');

  await resizeWindow(LANDSCAPE_WINDOW);

  expect(screen.getByLabelText('Search Flickr')).toHaveDisplayValue('bridge');
});
