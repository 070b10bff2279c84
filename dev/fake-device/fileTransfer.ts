import type {
  FileDownloadRequest,
  FileTransfer,
  FileUploadRequest,
  FileUploadResponse,
} from '../../src/device/fileTransfer';
import type { FakeFileSystem } from './fileSystem';

export type FakeFileTransfer = FileTransfer & {
  uploadRequests: FileUploadRequest[];
  downloadRequests: FileDownloadRequest[];
  /** Replace it to control the outcome. By default an upload runs until it is aborted. */
  handleUpload(request: FileUploadRequest): Promise<FileUploadResponse>;
  /** Replace it to control the content, or reject to fail. By default every URL is a 1 kB JPEG. */
  handleDownload(request: FileDownloadRequest): Promise<Uint8Array>;
};

/** Returns `byteCount` bytes that start with the JPEG signature. */
export function createJpegBytes(byteCount = 1000): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  return bytes;
}

function rejectOnAbort<T>(start: () => Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The transfer was aborted.'));
    if (signal?.aborted) return rejectAsAborted();
    signal?.addEventListener('abort', rejectAsAborted);
    start().then(resolve, reject);
  });
}

export function createFakeFileTransfer(fileSystem: FakeFileSystem): FakeFileTransfer {
  const fileTransfer: FakeFileTransfer = {
    uploadRequests: [],
    downloadRequests: [],
    handleUpload: () => new Promise(() => undefined),
    handleDownload: async () => createJpegBytes(),
    async uploadFile(request) {
      if (!fileSystem.files.has(request.path))
        throw new Error(`No file exists at "${request.path}".`);
      fileTransfer.uploadRequests.push(request);
      return rejectOnAbort(() => fileTransfer.handleUpload(request), request.signal);
    },
    async downloadFile(request) {
      fileTransfer.downloadRequests.push(request);
      const bytes = await rejectOnAbort(() => fileTransfer.handleDownload(request), request.signal);
      fileSystem.files.set(request.path, bytes);
    },
  };
  return fileTransfer;
}
