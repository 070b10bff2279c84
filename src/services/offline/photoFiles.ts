import { z } from 'zod';

import type { FileSystem } from '../../device/fileSystem';
import type { FileDownloadRequest, FileTransfer } from '../../device/fileTransfer';
import type { ImageCache } from '../../device/imageCache';
import type { Photo } from '../../types/api';
import type { Size } from '../../types/size';
import { sumValues } from '../../utils/sumValues';
import type { GetImageRequest } from '../api/imageRequest';
import { copyImage, downloadImage } from '../files/downloadImage';
import { photoDetailsSchema, photoSchema } from '../photos/recordSchemas';
import { getOfflineId, getRevision, type CacheEntry } from './cacheEntry';
import { createFileName, readJsonFile, writeJsonFile } from './jsonFile';

export const PHOTOS_DIRECTORY = 'offline/photos';
export const RECORD_SUFFIX = '.json';

/** Covers a grid tile on a phone with three pixels per point. */
const THUMBNAIL_MIN_SIDE_PX = 400;

const photoRecordSchema = z.object({ photo: photoSchema, details: photoDetailsSchema.nullable() });
export type PhotoRecord = z.infer<typeof photoRecordSchema>;

type FileLocation = Pick<CacheEntry, 'filePath' | 'thumbnailSize'>;

// The decoders detect the format from the content, whatever the extension.
const getLargePath = (filePath: string) => `${filePath}.large.jpg`;
const getThumbnailPath = (filePath: string) => `${filePath}.thumbnail.jpg`;

export function listFilePaths({ filePath, thumbnailSize }: FileLocation): string[] {
  const thumbnailPaths = thumbnailSize ? [getThumbnailPath(filePath)] : [];
  return [filePath + RECORD_SUFFIX, getLargePath(filePath), ...thumbnailPaths];
}

/** Returns the thumbnail's path if it covers `pixelSize`, and otherwise the large image's. */
export function selectImagePath({ filePath, thumbnailSize }: FileLocation, pixelSize?: Size) {
  const isCovered =
    thumbnailSize &&
    pixelSize &&
    thumbnailSize.width >= pixelSize.width &&
    thumbnailSize.height >= pixelSize.height;
  return isCovered ? getThumbnailPath(filePath) : getLargePath(filePath);
}

function findThumbnail({ renditions, largeUrl }: Photo) {
  return renditions.find(
    ({ url, width, height }) =>
      url !== largeUrl && Math.min(width, height) >= THUMBNAIL_MIN_SIDE_PX,
  );
}

/** Returns the entry for `photo` at `filePath`, without its size and time of use. */
export function describePhoto(photo: Photo, filePath: string) {
  const thumbnail = findThumbnail(photo);
  return {
    id: getOfflineId(photo),
    accountId: photo.accountId,
    photoId: photo.id,
    filePath,
    revision: getRevision(photo),
    thumbnailSize: thumbnail ? { width: thumbnail.width, height: thumbnail.height } : null,
  };
}

type Dependencies = {
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  getImageRequest: GetImageRequest;
  imageCache: ImageCache;
};

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;

/** A photo on disk is a large image, usually a thumbnail, and a JSON file with its API records. */
export function createPhotoFiles(dependencies: Dependencies) {
  const { fileSystem, getImageRequest, imageCache } = dependencies;

  async function deleteFiles(location: FileLocation): Promise<void> {
    await Promise.all(listFilePaths(location).map((path) => fileSystem.deleteFile(path)));
  }

  async function measureFiles(location: FileLocation): Promise<number> {
    const paths = listFilePaths(location);
    const byteCounts = await Promise.all(paths.map((path) => fileSystem.getByteCount(path)));
    return sumValues(byteCounts);
  }

  async function writeRecord(filePath: string, record: PhotoRecord): Promise<void> {
    await writeJsonFile(fileSystem, filePath + RECORD_SUFFIX, record);
  }

  /** Copies the image library's file, so that an image that was shown is not transferred again. */
  async function saveImage(request: FileDownloadRequest): Promise<unknown> {
    const cachedUri = await imageCache.findFileUri(request.url);
    const startDownload = () => downloadImage(dependencies, request);
    if (cachedUri === null) return startDownload();
    // The library can evict its file at any time.
    return copyImage(fileSystem, cachedUri, request.path).catch(startDownload);
  }

  /** Stores all of the photo's files under a new name, or rejects and leaves none. */
  async function downloadFiles(record: PhotoRecord, signal?: AbortSignal) {
    const { photo } = record;
    const description = describePhoto(photo, `${PHOTOS_DIRECTORY}/${createFileName()}`);
    const thumbnail = findThumbnail(photo);
    const saveUrl = (url: string, path: string) => {
      const { uri, headers } = getImageRequest(url, photo.accountId);
      return saveImage({ url: uri, path, headers, signal });
    };

    try {
      await saveUrl(photo.largeUrl, getLargePath(description.filePath));
      if (thumbnail) await saveUrl(thumbnail.url, getThumbnailPath(description.filePath));
      await writeRecord(description.filePath, record);
      return description;
    } catch (error) {
      await deleteFiles(description);
      throw error;
    }
  }

  return {
    deleteFiles,
    downloadFiles,
    measureFiles,
    writeRecord,
    readRecord: (filePath: string) =>
      readJsonFile(fileSystem, filePath + RECORD_SUFFIX, photoRecordSchema),
  };
}
