import type { FileSystem } from '../../src/device/fileSystem';

export type FakeFileSystem = FileSystem & {
  /** The files inside the root, by relative path. */
  files: Map<string, Uint8Array>;
  /** The files outside the root, by URI. */
  externalFiles: Map<string, Uint8Array>;
  /** Assign to it to simulate an iOS update that moves the document directory. */
  rootUri: string;
  freeByteCount: number;
};

function getBytes(files: Map<string, Uint8Array>, key: string): Uint8Array {
  const bytes = files.get(key);
  if (!bytes) throw new Error(`No file exists at "${key}".`);
  return bytes;
}

export function createFakeFileSystem(): FakeFileSystem {
  const files = new Map<string, Uint8Array>();
  const externalFiles = new Map<string, Uint8Array>();

  const readUri = (uri: string) =>
    uri.startsWith(fileSystem.rootUri)
      ? getBytes(files, uri.slice(fileSystem.rootUri.length))
      : getBytes(externalFiles, uri);

  const listEntries = (directoryPath: string) =>
    [...files].filter(([path]) => path.startsWith(`${directoryPath}/`));

  const fileSystem: FakeFileSystem = {
    files,
    externalFiles,
    rootUri: 'file:///documents/.lightstack/',
    freeByteCount: 64_000_000_000,
    getUri: (path) => fileSystem.rootUri + path,
    hasFile: async (path) => files.has(path),
    getByteCount: async (path) => files.get(path)?.length ?? 0,
    async listFiles(directoryPath) {
      return listEntries(directoryPath)
        .map(([path, bytes]) => ({
          name: path.slice(directoryPath.length + 1),
          byteCount: bytes.length,
        }))
        .filter(({ name }) => !name.includes('/'));
    },
    async moveFile(sourcePath, destinationPath) {
      files.set(destinationPath, getBytes(files, sourcePath));
      files.delete(sourcePath);
    },
    async importFile(sourceUri, destinationPath) {
      files.set(destinationPath, readUri(sourceUri));
    },
    async deleteFile(path) {
      files.delete(path);
    },
    async deleteDirectory(directoryPath) {
      listEntries(directoryPath).forEach(([path]) => files.delete(path));
    },
    async readText(path) {
      const bytes = files.get(path);
      return bytes ? new TextDecoder().decode(bytes) : null;
    },
    async writeText(path, text) {
      files.set(path, new TextEncoder().encode(text));
    },
    readBytes: async (uri, offset, length) => readUri(uri).slice(offset, offset + length),
    getFreeByteCount: async () => fileSystem.freeByteCount,
  };
  return fileSystem;
}
