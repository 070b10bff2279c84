import type { FileSystem } from '../../device/fileSystem';
import type { FileTransfer } from '../../device/fileTransfer';
import { getDisplayTitle } from '../../utils/titles';
import type { ImageRequest } from '../api/imageRequest';
import { downloadImage } from '../files/downloadImage';

const EXPORT_DIRECTORY = 'export';
const MAX_FILE_NAME_LENGTH = 50;

type Dependencies = { fileSystem: FileSystem; fileTransfer: FileTransfer };
type PhotoFileRequest = { title: string; image: ImageRequest; signal: AbortSignal };

export type PhotoFile = { uri: string; mimeType: string };

/** Derives a name that is safe in a path and in a URI from `title`, in any script. */
export function buildFileName(title: string, mimeType: string): string {
  const stem = title.replace(/\.(jpe?g|png|gif|webp|tiff?|heic|avif)$/i, '');
  const words = getDisplayTitle({ title: stem }).match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Photo'];
  const baseName = [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
  return `${baseName}.${mimeType.replace('image/', '')}`;
}

export function deleteExportedFile(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deleteDirectory(EXPORT_DIRECTORY);
}

/**
 * Downloads a photo for another app to read. The file stays until the next download or launch,
 * because a share target may read it after the share sheet has closed.
 */
export async function downloadPhotoFile(
  dependencies: Dependencies,
  { title, image, signal }: PhotoFileRequest,
): Promise<PhotoFile> {
  const { fileSystem } = dependencies;
  const downloadPath = `${EXPORT_DIRECTORY}/download`;
  await deleteExportedFile(fileSystem);
  const request = { url: image.uri, headers: image.headers, path: downloadPath, signal };
  const { mimeType } = await downloadImage(dependencies, request);

  // The photo library identifies a file's format by its extension.
  const path = `${EXPORT_DIRECTORY}/${buildFileName(title, mimeType)}`;
  await fileSystem.moveFile(downloadPath, path);
  return { uri: fileSystem.getUri(path), mimeType };
}
