export type FileUploadRequest = {
  url: string;
  /** Relative to the root of the `FileSystem`. Sent as the multipart part named `file`. */
  path: string;
  mimeType: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  signal: AbortSignal;
  /** Receives the fraction of the request body that was sent, from 0 to 1. */
  onProgress(fraction: number): void;
};

export type FileUploadResponse = {
  status: number;
  headers: Record<string, string>;
  body: string;
};

export type FileDownloadRequest = {
  url: string;
  /** Relative to the root of the `FileSystem`. */
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
};

/** Streams files between the disk and the network without loading them into JavaScript. */
export type FileTransfer = {
  /** Resolves for every HTTP status. Rejects on a network error or when `signal` aborts. */
  uploadFile(request: FileUploadRequest): Promise<FileUploadResponse>;
  /**
   * Rejects on a network error, a status outside 2xx or when `signal` aborts, and may leave a partial
   * file. For photos use `downloadImage`, which is atomic and checks the content.
   */
  downloadFile(request: FileDownloadRequest): Promise<void>;
};
