import { File, FileMode, Paths } from 'expo-file-system';

import type { FileSystem } from '../fileSystem';
import { prepareDestination, resolveDirectory, resolveFile } from './rootDirectory';

export const nativeFileSystem: FileSystem = {
  getUri: (path) => resolveFile(path).uri,

  hasFile: async (path) => resolveFile(path).exists,

  getByteCount: async (path) => resolveFile(path).size,

  async listFiles(directoryPath) {
    const directory = resolveDirectory(directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, byteCount: file.size }));
  },

  async moveFile(sourcePath, destinationPath) {
    await resolveFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true });
  },

  async importFile(sourceUri, destinationPath) {
    await new File(sourceUri).copy(prepareDestination(destinationPath), { overwrite: true });
  },

  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(directoryPath) {
    const directory = resolveDirectory(directoryPath);
    if (directory.exists) directory.delete();
  },

  async readText(path) {
    const file = resolveFile(path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    await prepareDestination(path).write(text);
  },

  // File.slice() would load the whole file.
  async readBytes(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  getFreeByteCount: async () => Paths.availableDiskSpace,
};
