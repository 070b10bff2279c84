import type { FileSystem } from '../../device/fileSystem';
import type { FileDownloadRequest, FileTransfer } from '../../device/fileTransfer';
import { detectImageType, IMAGE_SIGNATURE_BYTE_COUNT } from './detectImageType';

type Dependencies = { fileSystem: FileSystem; fileTransfer: FileTransfer };

export type StoredImage = { byteCount: number; mimeType: string };

/**
 * Stores the output of `writeFile` at `path`, or rejects and leaves that path unchanged. The native
 * download exposes no response headers, so the content itself is checked: a captive portal answers
 * 200 with an HTML page.
 */
async function storeImage(
  fileSystem: FileSystem,
  path: string,
  writeFile: (partialPath: string) => Promise<void>,
): Promise<StoredImage> {
  const partialPath = `${path}.partial`;
  try {
    await writeFile(partialPath);
    const partialUri = fileSystem.getUri(partialPath);
    const header = await fileSystem.readBytes(partialUri, 0, IMAGE_SIGNATURE_BYTE_COUNT);
    const mimeType = detectImageType(header);
    if (!mimeType) throw new Error(`The content for "${path}" is not an image.`);
    await fileSystem.moveFile(partialPath, path);
    return { byteCount: await fileSystem.getByteCount(path), mimeType };
  } finally {
    await fileSystem.deleteFile(partialPath);
  }
}

export function downloadImage(
  { fileSystem, fileTransfer }: Dependencies,
  request: FileDownloadRequest,
): Promise<StoredImage> {
  return storeImage(fileSystem, request.path, (path) =>
    fileTransfer.downloadFile({ ...request, path }),
  );
}

export function copyImage(
  fileSystem: FileSystem,
  sourceUri: string,
  destinationPath: string,
): Promise<StoredImage> {
  return storeImage(fileSystem, destinationPath, (path) => fileSystem.importFile(sourceUri, path));
}
