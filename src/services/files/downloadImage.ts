import type { FileSystem } from '../../device/fileSystem';
import type { FileDownloadRequest, FileTransfer } from '../../device/fileTransfer';
import { detectImageType, IMAGE_SIGNATURE_BYTE_COUNT } from './detectImageType';

type Dependencies = { fileSystem: FileSystem; fileTransfer: FileTransfer };

export type DownloadedImage = { byteCount: number; mimeType: string };

/**
 * Downloads an image to `request.path`, or rejects and leaves that path unchanged. The native
 * download exposes no response headers, so the content itself is checked: a captive portal answers
 * 200 with an HTML page.
 */
export async function downloadImage(
  { fileSystem, fileTransfer }: Dependencies,
  request: FileDownloadRequest,
): Promise<DownloadedImage> {
  const partialPath = `${request.path}.partial`;
  try {
    await fileTransfer.downloadFile({ ...request, path: partialPath });
    const partialUri = fileSystem.getUri(partialPath);
    const header = await fileSystem.readBytes(partialUri, 0, IMAGE_SIGNATURE_BYTE_COUNT);
    const mimeType = detectImageType(header);
    if (!mimeType) throw new Error(`The response from ${request.url} is not an image.`);
    await fileSystem.moveFile(partialPath, request.path);
    return { byteCount: await fileSystem.getByteCount(request.path), mimeType };
  } finally {
    await fileSystem.deleteFile(partialPath);
  }
}
