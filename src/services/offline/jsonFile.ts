import type { z } from 'zod';

import type { FileEntry, FileSystem } from '../../device/fileSystem';

const FORMAT_VERSION = 1;

let nameCount = 0;

/** Returns a name that no other file has. Ids are unsuitable: they can be long and case-sensitive. */
export function createFileName(): string {
  nameCount += 1;
  return `${Date.now().toString(36)}-${nameCount.toString(36)}`;
}

/** Writes under a temporary name and then renames. Resolves to the file's size in bytes. */
export async function writeJsonFile(
  fileSystem: FileSystem,
  path: string,
  value: unknown,
): Promise<number> {
  const partialPath = `${path}.${createFileName()}.partial`;
  try {
    await fileSystem.writeText(partialPath, JSON.stringify({ version: FORMAT_VERSION, value }));
    await fileSystem.moveFile(partialPath, path);
  } finally {
    await fileSystem.deleteFile(partialPath);
  }
  return fileSystem.getByteCount(path);
}

/** Resolves to null for a file that is missing, damaged or of another format version. */
export async function readJsonFile<Value>(
  fileSystem: FileSystem,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const { version, value } = JSON.parse((await fileSystem.readText(path)) ?? '');
    return version === FORMAT_VERSION ? schema.parse(value) : null;
  } catch {
    return null;
  }
}

export type JsonFile<Value> = { path: string; byteCount: number; value: Value };

/** Reads the valid files of a directory, and deletes the damaged and partial ones. */
export async function loadJsonDirectory<Value>(
  fileSystem: FileSystem,
  directoryPath: string,
  schema: z.ZodType<Value>,
): Promise<JsonFile<Value>[]> {
  const loadFile = async ({ name, byteCount }: FileEntry) => {
    const path = `${directoryPath}/${name}`;
    const value = name.endsWith('.json') ? await readJsonFile(fileSystem, path, schema) : null;
    if (value !== null) return [{ path, byteCount, value }];
    await fileSystem.deleteFile(path);
    return [];
  };
  return (await Promise.all((await fileSystem.listFiles(directoryPath)).map(loadFile))).flat();
}
