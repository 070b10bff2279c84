import { createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { createFakeLocation, FAKE_POSITION } from '../../../dev/fake-device/location';
import { createFakePhotoSources } from '../../../dev/fake-device/photoSources';
import { createFakeSharing } from '../../../dev/fake-device/sharing';
import { PHOTO_SERVICE_CAPABILITY } from '../../../dev/test-support/uploads/createDraftPhoto';
import { flushPromises } from '../../../dev/test-support/uploads/fakeClock';
import { createQueueHarness } from '../../../dev/test-support/uploads/queueHarness';
import type { BatchSettings } from '../../../src/services/composer/buildStagingItem';
import { capturePhoto } from '../../../src/services/composer/capturePhoto';
import { createComposerDraft } from '../../../src/services/composer/composerDraft';
import { EMPTY_METADATA } from '../../../src/services/photos/metadataSchema';

const SETTINGS: BatchSettings = {
  accountId: 'field-notes',
  capability: PHOTO_SERVICE_CAPABILITY,
  metadata: EMPTY_METADATA,
  destination: { kind: 'default' },
};

async function createDraft(...fileNames: string[]) {
  const { fileSystem, queue, listJobs } = await createQueueHarness();
  const photoSources = createFakePhotoSources(fileSystem);
  const device = { photoSources, sharing: createFakeSharing(), location: createFakeLocation() };
  const draft = createComposerDraft({ fileSystem, photoSources, uploadQueue: queue });
  const files = fileNames.map((name) => photoSources.addFile(name, createJpegBytes()));
  const listPhotos = () => draft.store.getState().photos;
  return { draft, files, device, fileSystem, listJobs, listPhotos };
}

describe('composer draft', () => {
  it('lists a file once when it is picked twice', async () => {
    const { draft, files, listPhotos } = await createDraft('a.jpg');
    draft.addFiles(files, 'files');
    draft.addFiles(files, 'files');

    expect(listPhotos()).toHaveLength(1);
  });

  it('finishes reading the files before it queues them', async () => {
    const { draft, files, listJobs } = await createDraft('a.jpg');
    draft.addFiles(files, 'files');
    await draft.submit(SETTINGS);

    expect(listJobs()).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });

  it('queues each photo once after a double tap', async () => {
    const { draft, files, listJobs } = await createDraft('a.jpg', 'b.jpg');
    draft.addFiles(files, 'files');
    await Promise.all([draft.submit(SETTINGS), draft.submit(SETTINGS)]);

    expect(listJobs()).toHaveLength(2);
  });

  it('keeps a photo that could not be copied, and adds it to the same batch later', async () => {
    const { draft, files, fileSystem, listJobs, listPhotos } = await createDraft('a.jpg', 'b.jpg');
    draft.addFiles(files, 'files');
    fileSystem.externalFiles.delete('file:///picker/b.jpg');
    await draft.submit(SETTINGS);
    expect(listPhotos()).toMatchObject([{ file: { name: 'b.jpg' } }]);

    fileSystem.externalFiles.set('file:///picker/b.jpg', createJpegBytes());
    await draft.submit(SETTINGS);
    expect(listJobs().map(({ batchId }) => batchId)).toEqual([draft.batchId, draft.batchId]);
  });

  it('deletes the copies of a picker, but never an original, when it is disposed', async () => {
    const { draft, files, fileSystem } = await createDraft('copy.jpg', 'original.jpg');
    draft.addFiles(
      files.map((file) => ({ ...file, isTemporary: file.name === 'copy.jpg' })),
      'files',
    );
    await draft.dispose();

    expect([...fileSystem.externalFiles.keys()]).toEqual(['file:///picker/original.jpg']);
  });
});

describe('capturePhoto', () => {
  it('saves the capture to the library and records its position', async () => {
    const { draft, device, listPhotos } = await createDraft('capture.jpg');
    await capturePhoto(device, draft);
    await flushPromises();

    expect(device.sharing.saveToLibrary).toHaveBeenCalledWith('file:///picker/capture.jpg');
    expect(listPhotos()).toMatchObject([{ capture: { location: FAKE_POSITION } }]);
  });

  it('keeps the capture when saving and locating are both refused', async () => {
    const { draft, device, listPhotos } = await createDraft('capture.jpg');
    const sharing = { ...device.sharing, requestSavePermission: async () => false };
    const location = { ...device.location, requestPermission: async () => false };

    expect(await capturePhoto({ ...device, sharing, location }, draft)).toBe(
      'added_without_saving',
    );
    expect(listPhotos()).toHaveLength(1);
  });
});
