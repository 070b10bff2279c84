export type FileEntry = { name: string; byteCount: number };

/**
 * The app's private, persistent files. Every `path` is relative to one root directory, because the
 * root's absolute location changes when iOS updates the app: store paths, never URIs. Writes create
 * parent directories and replace an existing file.
 */
export type FileSystem = {
  /** Returns a URI for display or sharing. It is valid for the current launch only. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Returns 0 for a missing file. */
  getByteCount(path: string): Promise<number>;
  /** Lists the files directly inside `directoryPath`; a missing directory has none. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Copies the file at `sourceUri`, which may be outside the root. */
  importFile(sourceUri: string, destinationPath: string): Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile(path: string): Promise<void>;
  /** Deletes a directory with its contents. Does nothing for a missing directory. */
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Returns null for a missing file. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Reads at most `length` bytes from `offset`. `uri` may be outside the root. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  getFreeByteCount(): Promise<number>;
};
