import type { FileTransfer, FileUploadRequest } from '../../../src/device/fileTransfer';
import { getBlob, putBlob } from './blobStore';

function createFormData({ path, mimeType, fields }: FileUploadRequest): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  formData.append('file', new Blob([getBlob(path)], { type: mimeType }), path.split('/').at(-1));
  return formData;
}

function readResponseHeaders(xhr: XMLHttpRequest): Record<string, string> {
  const headerMatches = xhr.getAllResponseHeaders().matchAll(/^([^:\r\n]+): (.*)$/gm);
  return Object.fromEntries([...headerMatches].map(([, name, value]) => [name, value]));
}

export const previewFileTransfer: FileTransfer = {
  // fetch() reports no upload progress.
  uploadFile: (request) =>
    new Promise((resolve, reject) => {
      request.signal.throwIfAborted();
      const xhr = new XMLHttpRequest();
      xhr.open('POST', request.url);
      Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
      xhr.upload.onprogress = ({ loaded, total }) => request.onProgress(loaded / total);
      xhr.onload = () =>
        resolve({ status: xhr.status, headers: readResponseHeaders(xhr), body: xhr.responseText });
      xhr.onerror = () => reject(new Error(`POST ${request.url} failed with a network error.`));
      xhr.onabort = () => reject(request.signal.reason);
      request.signal.addEventListener('abort', () => xhr.abort());
      xhr.send(createFormData(request));
    }),

  async downloadFile({ url, path, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
    await putBlob(path, await response.blob());
  },
};
