import type { FileTransfer, FileUploadResponse } from '../../device/fileTransfer';
import { parseJsonOrNull } from '../../utils/parseJson';
import { unwrapResponse, type ApiClient } from '../api/apiClient';
import { ApiError, isNotFoundError, parseApiError } from '../api/apiError';
import { CONNECTION_LOST_MESSAGE } from './jobTransitions';
import type { UploadJob } from './uploadJob';
import type { TransportResult, UploadFailure, UploadTransport } from './uploadTransport';

const DEFAULT_RETRY_AFTER_MS = 60_000;
const SERVER_ERROR_MESSAGE = 'The server had a problem.';

const SCALAR_FIELDS = [
  'fileName',
  'batchId',
  'title',
  'caption',
  'privacy',
  'destinationId',
  'locationMode',
  'lat',
  'lon',
  'takenAt',
] as const;
const LIST_FIELDS = ['tags', 'albumIds', 'newAlbumTitles', 'groupIds'] as const;

type Dependencies = {
  api: ApiClient;
  apiUrl: string;
  fileTransfer: FileTransfer;
  getSessionToken(accountId: string): string | null;
  watchTickets: UploadTransport['watchTickets'];
};

/** Omits null values. Native multipart requests cannot repeat a field, so lists are JSON arrays. */
function getFormFields(job: UploadJob): Record<string, string> {
  return Object.fromEntries([
    ...SCALAR_FIELDS.filter((name) => job[name] !== null).map((name) => [name, String(job[name])]),
    ...LIST_FIELDS.map((name) => [name, JSON.stringify(job[name])]),
  ]);
}

function classifyError(error: unknown, retryAfterMs = DEFAULT_RETRY_AFTER_MS): UploadFailure {
  if (!(error instanceof ApiError) || error.status === null) {
    return { kind: 'transient', message: CONNECTION_LOST_MESSAGE };
  }
  const { status, message } = error;
  if (status === 401) return { kind: 'unauthorized' };
  if (status === 429) return { kind: 'rate_limited', message, retryAfterMs };
  const isRefusal = status >= 400 && status < 500 && status !== 408;
  return isRefusal
    ? { kind: 'refused', message }
    : { kind: 'transient', message: SERVER_ERROR_MESSAGE };
}

function classifyUploadResponse({
  status,
  headers,
  body,
}: FileUploadResponse): TransportResult<null> {
  if (status >= 200 && status < 300) return { kind: 'success', value: null };
  const retryAfter = Object.entries(headers).find(([name]) => name.toLowerCase() === 'retry-after');
  const retryAfterMs = Number(retryAfter?.[1]) * 1000 || undefined;
  return classifyError(parseApiError(status, parseJsonOrNull(body)), retryAfterMs);
}

function toResult<Value>(call: Promise<Value>): Promise<TransportResult<Value>> {
  return call.then((value) => ({ kind: 'success', value }) as const, classifyError);
}

function getTicketOptions(job: UploadJob) {
  return { params: { path: { ticket: job.id }, query: { account: job.accountId } } };
}

export function createHttpUploadTransport(dependencies: Dependencies): UploadTransport {
  const { api, apiUrl, fileTransfer, getSessionToken, watchTickets } = dependencies;

  return {
    watchTickets,

    async sendFile(job, options) {
      const sessionToken = getSessionToken(job.accountId);
      if (!sessionToken) return { kind: 'unauthorized' };
      return fileTransfer
        .uploadFile({
          ...options,
          url: `${apiUrl}/uploads?account=${encodeURIComponent(job.accountId)}`,
          path: job.localPath,
          mimeType: job.mimeType,
          headers: { Authorization: `Bearer ${sessionToken}`, 'Idempotency-Key': job.id },
          fields: getFormFields(job),
        })
        .then(classifyUploadResponse, classifyError);
    },

    getTicket: (job) =>
      toResult(
        unwrapResponse(api.GET('/uploads/{ticket}', getTicketOptions(job))).catch(
          (error: unknown) => {
            if (isNotFoundError(error)) return null;
            throw error;
          },
        ),
      ),

    cancelTicket: (job) =>
      toResult(unwrapResponse(api.DELETE('/uploads/{ticket}', getTicketOptions(job)))),

    sendLocation({ accountId }, photoId, pin) {
      const params = { path: { id: photoId }, query: { account: accountId } };
      return toResult(unwrapResponse(api.PATCH('/photos/{id}/location', { params, body: pin })));
    },
  };
}
