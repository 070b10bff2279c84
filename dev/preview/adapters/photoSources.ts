import type { PhotoSources, PickedFile, PickResult } from '../../../src/device/photoSources';
import { createBlobUrl, revokeBlobUrl } from './blobStore';

function toPickedFile(file: File): PickedFile {
  return {
    uri: createBlobUrl(file),
    name: file.name,
    byteCount: file.size,
    isTemporary: true,
  };
}

function openFileChooser(options: {
  accept?: string;
  capture?: string;
  multiple?: boolean;
}): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    const resolveSelection = () =>
      resolve({ status: 'picked', files: Array.from(input.files ?? [], toPickedFile) });
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export const previewPhotoSources: PhotoSources = {
  library: {
    kind: 'system_picker',
    pickPhotos: () => openFileChooser({ accept: 'image/*', multiple: true }),
  },
  capturePhoto: () => openFileChooser({ accept: 'image/*', capture: 'environment' }),
  pickFiles: () => openFileChooser({ multiple: true }),
  deleteTemporaryFile: async (uri) => revokeBlobUrl(uri),
};
