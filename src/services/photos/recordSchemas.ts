import { z } from 'zod';

import type { Album, Photo, PhotoDetails } from '../../types/api';
import { reportedPrivacySchema, serviceIdSchema } from '../storage/apiEnums';

const identityShape = {
  id: z.string(),
  accountId: z.string().nullable(),
  service: serviceIdSchema,
  remoteId: z.string(),
  ownerId: z.string(),
  ownerName: z.string(),
  title: z.string(),
  link: z.string().nullable(),
};

/** These schemas validate API records that are read back from the device's storage. */
export const photoSchema = z.object({
  ...identityShape,
  caption: z.string(),
  tags: z.array(z.string()),
  thumbUrl: z.string(),
  largeUrl: z.string(),
  renditions: z.array(z.object({ url: z.string(), width: z.number(), height: z.number() })),
  width: z.number().nullable(),
  height: z.number().nullable(),
  takenAt: z.string().nullable(),
  takenAtOffset: z.string().nullable(),
  addedAt: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  privacy: reportedPrivacySchema,
  isOwn: z.boolean(),
}) satisfies z.ZodType<Photo>;

export const photoDetailsSchema = photoSchema.extend({
  exif: z.record(z.string(), z.string()),
  camera: z.object({
    model: z.string().nullable(),
    lens: z.string().nullable(),
    aperture: z.string().nullable(),
    shutter: z.string().nullable(),
    iso: z.string().nullable(),
    focalLength: z.string().nullable(),
  }),
  locationName: z.string().nullable(),
  albums: z.array(z.object({ id: z.string(), title: z.string() })),
  groups: z.array(z.object({ id: z.string(), name: z.string() })),
  licence: z.object({ name: z.string(), url: z.string().nullable() }).nullable(),
  isFavourite: z.boolean(),
  downloadUrl: z.string().nullable(),
  ownerAvatarUrl: z.string().nullable(),
}) satisfies z.ZodType<PhotoDetails>;

export const albumSchema = z.object({
  ...identityShape,
  count: z.number().nullable(),
  coverUrl: z.string().nullable(),
  privacy: reportedPrivacySchema.nullable(),
}) satisfies z.ZodType<Album>;
