import { waitFor } from '@testing-library/react-native';

import { createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderUploadApp } from '../../../dev/test-support/uploads/renderUploadApp';

const renderWithUnreadableRecord = () =>
  renderUploadApp({
    route: { name: 'Uploads' },
    async prepare({ device }) {
      device.fileSystem.files.set('uploads/lost', createJpegBytes());
      await device.keyValueStore.setItem('uploadJobs/shard/0', '{"version":1,"rec');
    },
  });

test('uploads a recovered photo with the fields that the user chooses again', async () => {
  const { listJobs } = await renderWithUnreadableRecord();

  await pressButton('Upload again');
  await pressButton(/^Recovered,/);
  await pressButton(/^Who can see this/);
  await pressButton('Family', 'radio');
  await pressButton('Upload 1 photo');

  await waitFor(() =>
    expect(listJobs()).toMatchObject([{ fileName: 'Recovered 1', privacy: 'family' }]),
  );
});

test('deletes recovered photos only after a confirmation', async () => {
  const { device } = await renderWithUnreadableRecord();

  await pressButton('Delete');
  expect(device.fileSystem.files.has('uploads/lost')).toBe(true);

  await pressButton('Delete copies');
  await waitFor(() => expect(device.fileSystem.files.has('uploads/lost')).toBe(false));
});
