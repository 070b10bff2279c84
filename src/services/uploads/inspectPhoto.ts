import type { FileSystem } from '../../device/fileSystem';
import type { PickedFile } from '../../device/photoSources';
import { hashValues } from '../../utils/hash';
import { detectImageType } from '../files/detectImageType';
import { NO_METADATA, readPhotoMetadata, type PhotoMetadata } from './readPhotoMetadata';

const SAMPLE_BYTE_COUNT = 32 * 1024;

/** `mimeType` is detected from the content, and is null for an unreadable or unknown file. */
export type PhotoInspection = PhotoMetadata & {
  /** Identifies the content well enough to warn of a repeated upload. */
  fingerprint: string;
};

function hashBytes(bytes: Uint8Array): string {
  return hashValues(bytes).toString(36);
}

async function readInspection(
  fileSystem: FileSystem,
  { uri, byteCount }: PickedFile,
): Promise<PhotoInspection> {
  const readPrefix = (length: number) => fileSystem.readBytes(uri, 0, length);
  const head = await readPrefix(SAMPLE_BYTE_COUNT);
  const tailOffset = Math.max(0, byteCount - SAMPLE_BYTE_COUNT);
  const tail = await fileSystem.readBytes(uri, tailOffset, SAMPLE_BYTE_COUNT);
  const signatureType = detectImageType(head);
  const metadata = signatureType ? await readPhotoMetadata(readPrefix, signatureType) : NO_METADATA;
  return { ...metadata, fingerprint: `${byteCount}-${hashBytes(head)}-${hashBytes(tail)}` };
}

/** Reads what a file really carries from byte ranges, without decoding the image. It never rejects. */
export function inspectPhoto(fileSystem: FileSystem, file: PickedFile): Promise<PhotoInspection> {
  return readInspection(fileSystem, file).catch(() => ({ ...NO_METADATA, fingerprint: file.uri }));
}
