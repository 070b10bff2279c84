import { File, UploadType } from 'expo-file-system';

import type { FileTransfer } from '../fileTransfer';
import { prepareDestination, resolveFile } from './rootDirectory';

export const nativeFileTransfer: FileTransfer = {
  async uploadFile({ url, path, mimeType, headers, fields, signal, onProgress }) {
    return resolveFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      sessionType: 'background',
      fieldName: 'file',
      parameters: fields,
      mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
    });
  },

  async downloadFile({ url, path, headers, signal }) {
    await File.downloadFileAsync(url, prepareDestination(path), {
      headers,
      signal,
      idempotent: true,
    });
  },
};
