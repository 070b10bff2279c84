import type {
  BrowsableLibrary,
  PhotoSources,
  PickedFile,
  SystemLibraryPicker,
} from '../../../src/device/photoSources';
import { createBlobUrl, resolveBlobUrl, revokeBlobUrl } from './blobStore';

const LIBRARY_OPTIONS = { accept: 'image/*', multiple: true };

type ChooserOptions = { accept?: string; capture?: string; multiple?: boolean };

function toPickedFile(file: File): PickedFile {
  return { uri: createBlobUrl(file), name: file.name, byteCount: file.size, isTemporary: true };
}

function openFileChooser(options: ChooserOptions): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    const resolveSelection = () => resolve(Array.from(input.files ?? [], toPickedFile));
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

const systemLibraryPicker: SystemLibraryPicker = {
  kind: 'system_picker',
  pickPhotos: async () => ({ status: 'picked', files: await openFileChooser(LIBRARY_OPTIONS) }),
};

/** The file chooser stands in for Android's dialog for limited access. Choosing no file denies it. */
function createBrowsableLibrary(): BrowsableLibrary {
  let allowedFiles: PickedFile[] = [];

  async function changeLimitedAccess(): Promise<void> {
    allowedFiles = await openFileChooser(LIBRARY_OPTIONS);
  }

  return {
    kind: 'browsable',
    changeLimitedAccess,
    async requestAccess() {
      if (allowedFiles.length === 0) await changeLimitedAccess();
      return allowedFiles.length > 0 ? 'limited' : 'denied';
    },
    listAssets: async (offset, limit) =>
      allowedFiles
        .slice(offset, offset + limit)
        .map(({ uri, name }) => ({ id: uri, name, thumbnailUri: uri })),
    getOriginal: async ({ id, name }) => ({
      uri: id,
      name,
      byteCount: resolveBlobUrl(id).size,
      isTemporary: false,
    }),
  };
}

export const previewPhotoSources: PhotoSources = {
  library: navigator.userAgent.includes('Android') ? createBrowsableLibrary() : systemLibraryPicker,
  async capturePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state === 'denied') return { status: 'denied' };
    const files = await openFileChooser({ accept: 'image/*', capture: 'environment' });
    return { status: 'picked', files };
  },
  pickFiles: async () => ({ status: 'picked', files: await openFileChooser({ multiple: true }) }),
  deleteTemporaryFile: async (uri) => revokeBlobUrl(uri),
};
