import { waitFor } from '@testing-library/react-native';

import { buildAccount, buildPhotos, getOwnerFields } from '../../../dev/fake-server/records';
import { TABLET_WINDOW } from '../../../dev/test-support/renderApp';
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
  const { acceptUploads, device, enqueuePhotos, listJobs } = await renderUploadApp({
    data: { photos: PHOTOS },
  });
  acceptUploads({ photoId: PHOTOS[0]?.id });

  await enqueuePhotos({});

  await waitFor(() => expect(listJobs()).toMatchObject([{ thumbUrl: PHOTOS[0]?.thumbUrl }]));
  expect(device.imageCache.prefetchedUrls).toEqual([PHOTOS[0]?.thumbUrl]);
});

test('finds the thumbnail when the account’s photos are not loaded', async () => {
  // A tablet's Home loads only the active account, which is the first.
  const { acceptUploads, enqueuePhotos, listJobs, server } = await renderUploadApp({
    window: TABLET_WINDOW,
    data: { accounts: [buildAccount({ displayName: 'Studio' }), FIELD_NOTES], photos: PHOTOS },
  });
  acceptUploads({ photoId: PHOTOS[0]?.id });

  await enqueuePhotos({});

  await waitFor(() => expect(listJobs()).toMatchObject([{ thumbUrl: PHOTOS[0]?.thumbUrl }]));
  const requests = server.listRequests('get', '/photos');
  expect(requests.filter(({ query }) => query.account === FIELD_NOTES.id)).toHaveLength(1);
});
