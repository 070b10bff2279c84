import type { FileSystem } from '../../../src/device/fileSystem';
import { deleteBlob, findBlob, getBlob, listPaths, putBlob, resolveBlobUrl } from './blobStore';

export const previewFileSystem: FileSystem = {
  // An empty data URI fails to decode, as the URI of a missing file does on a phone.
  getUri: (path) => findBlob(path)?.objectUrl ?? 'data:,',

  hasFile: async (path) => findBlob(path) !== undefined,

  getByteCount: async (path) => findBlob(path)?.blob.size ?? 0,

  async listFiles(directoryPath) {
    return listPaths(directoryPath)
      .map((path) => ({
        name: path.slice(directoryPath.length + 1),
        byteCount: getBlob(path).size,
      }))
      .filter(({ name }) => !name.includes('/'));
  },

  async moveFile(sourcePath, destinationPath) {
    await putBlob(destinationPath, getBlob(sourcePath));
    await deleteBlob(sourcePath);
  },

  async importFile(sourceUri, destinationPath) {
    await putBlob(destinationPath, resolveBlobUrl(sourceUri));
  },

  deleteFile: deleteBlob,

  async deleteDirectory(directoryPath) {
    await Promise.all(listPaths(directoryPath).map(deleteBlob));
  },

  readText: async (path) => findBlob(path)?.blob.text() ?? null,

  writeText: (path, text) => putBlob(path, new Blob([text])),

  async readBytes(uri, offset, length) {
    const blob = resolveBlobUrl(uri);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },

  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
