import { z } from 'zod';

import type { Coordinates } from '../../types/coordinates';
import { privacySchema } from '../storage/apiEnums';

const uploadRequestSchema = z.object({
  accountId: z.string(),
  batchId: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  byteCount: z.number(),
  fingerprint: z.string(),
  title: z.string(),
  caption: z.string(),
  tags: z.array(z.string()),
  albumIds: z.array(z.string()),
  newAlbumTitles: z.array(z.string()),
  groupIds: z.array(z.string()),
  privacy: privacySchema.nullable(),
  destinationId: z.string().nullable(),
  locationMode: z.enum(['exif', 'manual', 'none']),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  takenAt: z.string().nullable(),
});

export const uploadJobSchema = uploadRequestSchema.extend({
  /** Also the idempotency key and the ticket. */
  id: z.string(),
  position: z.number(),
  createdAt: z.number(),
  /** The staged copy, relative to the root of the `FileSystem`. */
  localPath: z.string(),
  state: z.enum(['queued', 'uploading', 'processing', 'done', 'failed', 'cancelled']),
  /** Consecutive transient failures. */
  attempts: z.number(),
  /** Monotonic time. A launch retries the job at once, so a stored value is never compared. */
  retryAt: z.number().nullable(),
  error: z.string().nullable(),
  isErrorTransient: z.boolean(),
  /** True from the first transfer on: the server may hold a ticket even if no response arrived. */
  mayHaveTicket: z.boolean(),
  /** True until the server confirms that it will not deliver a cancelled job. */
  isCancelPending: z.boolean(),
  remoteId: z.string().nullable(),
  photoId: z.string().nullable(),
  /** Set once the Uploads screen has found the uploaded photo. */
  thumbUrl: z.string().nullable(),
  notices: z.array(z.string()),
  isVerified: z.boolean(),
});

export type UploadRequest = z.infer<typeof uploadRequestSchema>;
export type UploadJob = z.infer<typeof uploadJobSchema>;

type JobIdentity = Pick<UploadJob, 'id' | 'position' | 'createdAt' | 'localPath'>;

export function createUploadJob(request: UploadRequest, identity: JobIdentity): UploadJob {
  return {
    ...request,
    ...identity,
    state: 'queued',
    attempts: 0,
    retryAt: null,
    error: null,
    isErrorTransient: false,
    mayHaveTicket: false,
    isCancelPending: false,
    remoteId: null,
    photoId: null,
    thumbUrl: null,
    notices: [],
    isVerified: false,
  };
}

/** A pending job still needs its staged copy. */
export function isJobPending(job: UploadJob): boolean {
  return job.state !== 'done' && job.state !== 'cancelled';
}

export function isJobActive(job: UploadJob): boolean {
  return isJobPending(job) && job.state !== 'failed';
}

export function isAwaitingTicket(job: UploadJob): boolean {
  return job.state === 'processing' || job.isCancelPending;
}

export function isJobSettled(job: UploadJob): boolean {
  return !isJobPending(job) && !job.isCancelPending;
}

export function getMovedPin({ locationMode, lat, lon }: UploadJob): Coordinates | null {
  return locationMode === 'manual' && lat !== null && lon !== null ? { lat, lon } : null;
}
