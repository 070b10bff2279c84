import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { changeField, renderEditScreen } from '../../dev/test-support/editScreen';
import { pressButton } from '../../dev/test-support/pressButton';
import { getPager, renderViewer } from '../../dev/test-support/viewer';

/** Emits the native event, so that `BackHandler` calls the listeners in its own order. */
async function pressBackButton(): Promise<void> {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('in the viewer', () => {
  test('it closes the viewer', async () => {
    await renderViewer();

    await pressBackButton();

    expect(screen.queryByRole('slider')).not.toBeOnTheScreen();
  });

  test('it keeps the viewer open while the info sheet is open', async () => {
    await renderViewer();
    await pressButton('Info');
    await screen.findByRole('heading', { name: 'Photo 1' });

    await pressBackButton();

    expect(getPager()).toBeOnTheScreen();
  });

  test('it closes a sheet first and the viewer second', async () => {
    await renderViewer();
    await pressButton('More');
    await screen.findByRole('link', { name: 'View on Flickr' });

    await pressBackButton();
    expect(await screen.findByRole('slider')).toBeOnTheScreen();

    await pressBackButton();
    expect(screen.queryByRole('slider')).not.toBeOnTheScreen();
  });
});

test('it asks before it discards an edit', async () => {
  await renderEditScreen();
  await changeField('Title', 'Heron');

  await pressBackButton();

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
