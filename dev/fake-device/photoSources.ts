import type { PhotoSources, PickedFile, PickResult } from '../../src/device/photoSources';
import type { FakeFileSystem } from './fileSystem';

export type FakePhotoSources = PhotoSources & {
  /** What the library picker, the camera and the file picker return. */
  nextResult: PickResult;
  /** Creates a file outside the app's root and appends it to `nextResult`. */
  addFile(name: string, bytes: Uint8Array): PickedFile;
};

export function createFakePhotoSources(fileSystem: FakeFileSystem): FakePhotoSources {
  const getNextResult = async () => photoSources.nextResult;

  const photoSources: FakePhotoSources = {
    nextResult: { status: 'picked', files: [] },
    library: { kind: 'system_picker', pickPhotos: getNextResult },
    capturePhoto: getNextResult,
    pickFiles: getNextResult,
    async deleteTemporaryFile(uri) {
      fileSystem.externalFiles.delete(uri);
    },
    addFile(name, bytes) {
      const file = {
        uri: `file:///picker/${name}`,
        name,
        byteCount: bytes.length,
        isTemporary: true,
      };
      const { nextResult } = photoSources;
      const earlierFiles = nextResult.status === 'picked' ? nextResult.files : [];
      fileSystem.externalFiles.set(file.uri, bytes);
      photoSources.nextResult = { status: 'picked', files: [...earlierFiles, file] };
      return file;
    },
  };
  return photoSources;
}
