import { act } from '@testing-library/react-native';

import type { UploadRequest } from '../../../src/services/uploads/uploadJob';
import type { UploadTicket } from '../../../src/services/uploads/uploadTransport';
import { createJpegBytes } from '../../fake-device/fileTransfer';
import { buildAccount } from '../../fake-server/records';
import { createUploadRoutes } from '../../fake-server/routes/uploads';
import { renderApp } from '../renderApp';
import { createUploadRequest } from './createUploadRequest';
import { createTicket } from './fakeUploadServer';

export const FIELD_NOTES = buildAccount();

/** Renders the app with Field Notes linked. Transfers stay open until `acceptUploads` is called. */
export async function renderUploadApp(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ ...options, data: { accounts: [FIELD_NOTES], ...options.data } });
  const { device, server, services } = app;
  const tickets = new Map<string, UploadTicket>();
  server.addRoutes(...createUploadRoutes(tickets));

  function acceptUploads(changes: Partial<UploadTicket> = {}): void {
    device.fileTransfer.handleUpload = async ({ headers }) => {
      const id = headers['Idempotency-Key'] ?? '';
      tickets.set(id, { ...createTicket(id, 'done'), ...changes });
      return { status: 200, headers: {}, body: JSON.stringify(tickets.get(id)) };
    };
  }

  async function enqueuePhotos(...requests: Partial<UploadRequest>[]): Promise<void> {
    const sourceUri = 'file:///card/photo.jpg';
    device.fileSystem.externalFiles.set(sourceUri, createJpegBytes());
    const items = requests.map((request) => ({
      sourceUri,
      isTemporary: false,
      request: createUploadRequest({ accountId: FIELD_NOTES.id, ...request }),
    }));
    await act(() => services.uploadQueue.enqueue(items));
  }

  const listJobs = () => services.uploadQueue.store.getState().jobs;
  return { ...app, acceptUploads, enqueuePhotos, listJobs };
}
