import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildPhotos, getOwnerFields } from '../../../dev/fake-server/records';
import { FIELD_NOTES, renderUploadApp } from '../../../dev/test-support/uploads/renderUploadApp';

const PHOTOS = buildPhotos(60, getOwnerFields(FIELD_NOTES));

test.each([
  ['in the first page', 0, 0],
  ['beyond the loaded pages', 59, 1],
])('stores the thumbnail of a photo %s', async (_description, index, expectedDetailsCount) => {
  const { acceptUploads, enqueuePhotos, listJobs, server } = await renderUploadApp({
    route: { name: 'Uploads' },
    data: { photos: PHOTOS },
  });
  acceptUploads({ photoId: PHOTOS[index]?.id });

  await enqueuePhotos({});

  await waitFor(() => expect(listJobs()).toMatchObject([{ thumbUrl: PHOTOS[index]?.thumbUrl }]), {
    timeout: 10_000,
  });
  expect(server.listRequests('get', '/photos/{id}')).toHaveLength(expectedDetailsCount);
});

test('downloads the thumbnail of a photo whose row was never shown', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const { acceptUploads, enqueuePhotos, listJobs } = await renderUploadApp({
    data: { photos: PHOTOS },
  });
  acceptUploads({ photoId: PHOTOS[0]?.id });

  await enqueuePhotos({});

  await waitFor(() => expect(listJobs()).toMatchObject([{ thumbUrl: PHOTOS[0]?.thumbUrl }]));
  expect(prefetch).toHaveBeenCalledWith(PHOTOS[0]?.thumbUrl, { cachePolicy: 'disk' });
});
