import { z } from 'zod';

import type { Privacy, ReportedPrivacy, ServiceId } from '../../types/api';

export const serviceIdSchema = z.enum([
  'flickr',
  'smugmug',
  'dropbox',
  'google_drive',
  'onedrive',
  'box',
  'nextcloud',
  'pcloud',
  'facebook',
  'instagram',
]) satisfies z.ZodType<ServiceId>;

export const privacySchema = z.enum([
  'public',
  'friends',
  'family',
  'friendsFamily',
  'private',
]) satisfies z.ZodType<Privacy>;

export const reportedPrivacySchema = z.enum([
  ...privacySchema.options,
  'unlisted',
]) satisfies z.ZodType<ReportedPrivacy>;
