import type { FileTransfer } from '../../device/fileTransfer';
import type { Reachability } from './reachability';

/** An upload can saturate the connection until the probe times out, so its progress is reported. */
export function monitorUploads(
  fileTransfer: FileTransfer,
  reachability: Reachability,
): FileTransfer {
  return {
    ...fileTransfer,
    uploadFile: (request) =>
      fileTransfer.uploadFile({
        ...request,
        onProgress(fraction) {
          reachability.recordActivity();
          request.onProgress(fraction);
        },
      }),
  };
}
