import { z } from 'zod';

import type { Account, Service } from '../../types/api';
import { serviceIdSchema } from '../storage/apiEnums';

export const accountSchema = z.object({
  id: z.string(),
  service: serviceIdSchema,
  remoteUserId: z.string(),
  personId: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  status: z.enum(['active', 'expired', 'revoked']),
  addedAt: z.string(),
  firstAddedAt: z.string().nullable(),
  nonPublicPhotoLimit: z.number().nullable(),
}) satisfies z.ZodType<Account>;

const uploadCapabilitySchema = z.object({
  fields: z.array(z.enum(['title', 'caption', 'tags', 'albums', 'groups', 'location', 'privacy'])),
  destination: z.enum(['none', 'album', 'directory']),
  acceptedTypes: z.array(z.string()),
  convertsHeic: z.boolean(),
});

export const serviceSchema = z.object({
  service: serviceIdSchema,
  name: z.string(),
  kind: z.enum(['photo_sharing', 'storage', 'social']),
  restriction: z.string().nullable(),
  capabilities: z.object({
    tabs: z.array(z.enum(['photos', 'albums', 'favourites', 'contacts', 'groups'])),
    publicBrowsing: z.boolean(),
    search: z.boolean(),
    edit: z.boolean(),
    favourite: z.boolean(),
    monthJump: z.boolean(),
    upload: uploadCapabilitySchema.nullable(),
  }),
}) satisfies z.ZodType<Service>;
