import { Directory, File, Paths } from 'expo-file-system';

// The system does not purge the document directory, and iOS file sharing hides dot-prefixed names.
// modules/backup-exclusion has the same name.
const ROOT_DIRECTORY_NAME = '.lightstack';

export function resolveFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

export function resolveDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
}

/** Resolves `path` and creates its parent directories. */
export function prepareDestination(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
